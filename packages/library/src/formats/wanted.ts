/** A scan wants only text, and the player only pictures, so neither pays for the other. */
export type Wanted = 'text' | 'pictures';

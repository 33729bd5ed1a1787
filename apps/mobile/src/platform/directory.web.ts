import { createLinkedDirectory } from '@group-music/desktop-link';
import type { SessionDirectory } from '@group-music/session';
import { openDesktopLink } from './desktop/open-web-socket';

export const directory: SessionDirectory =
  createLinkedDirectory(openDesktopLink);

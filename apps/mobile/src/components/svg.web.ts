// The library's wrappers cost several times what a browser's own elements do, and a list has a picture in every row.
export const Svg = 'svg';
export const Path = 'path';

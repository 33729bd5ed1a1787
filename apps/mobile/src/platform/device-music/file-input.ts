import { AUDIO_EXTENSIONS } from '@group-music/protocol';

// Some systems give FLAC and Opus no audio type, so the endings are listed too.
const ACCEPT = ['audio/*', ...AUDIO_EXTENSIONS.map((ending) => `.${ending}`)];

/** Opens the browser's picker at once, while the press still counts. Empty when cancelled. */
export function chooseFiles(kind: 'files' | 'folder'): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = true;
  input.hidden = true;
  if (kind === 'folder') input.webkitdirectory = true;
  else input.accept = ACCEPT.join(',');

  return new Promise((resolve) => {
    function finish(): void {
      resolve(Array.from(input.files ?? []));
      input.remove();
    }
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari sends no event to an input outside the page.
    document.body.append(input);
    input.click();
  });
}

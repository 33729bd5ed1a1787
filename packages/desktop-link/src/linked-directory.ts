import { type Cancel, type Socket, systemClock } from '@group-music/protocol';
import type { SessionDirectory } from '@group-music/session';
import {
  LINK_PATHS,
  listingsSchema,
  type OpenLink,
  RELINK_AFTER_MS,
  readJson,
} from './wire.ts';

/** The desktop's session directory, as a tab uses it. A listing lasts as long as the link that sent it. */
export function createLinkedDirectory(openLink: OpenLink): SessionDirectory {
  let withdraw: Cancel | undefined;

  /** Keeps a link open until cancelled. */
  function hold(onLink: (link: Socket) => void, onLost?: () => void): Cancel {
    let cancel: Cancel;
    function open() {
      const link = openLink(LINK_PATHS.directory);
      cancel = () => link.close();
      link.onclose = () => {
        cancel = systemClock.after(RELINK_AFTER_MS, open);
        onLost?.();
      };
      onLink(link);
    }
    open();
    return () => cancel();
  }

  return {
    publish(listing) {
      withdraw?.();
      withdraw = hold((link) => link.send(JSON.stringify(listing)));
    },
    stop: () => withdraw?.(),
    browse: (listener) =>
      hold(
        (link) => {
          link.onmessage = (frame) =>
            listener(readJson(frame, listingsSchema) ?? []);
        },
        () => listener([]),
      ),
  };
}

import {
  type Cancel,
  SERVICE_NAME,
  type SessionListing,
  txtRecordOf,
} from '@group-music/protocol';
import { Platform } from 'react-native';
import type Zeroconf from 'react-native-zeroconf';
import { onForeground } from '../phone-events';

/** Keeps a service's name within the 63 bytes of a DNS label. */
const ID_CHARACTERS_IN_NAME = 36;

export function createPublisher(zeroconf: Zeroconf) {
  let published: { name: string; stopWatching: Cancel } | null = null;
  let count = 0;

  // Android cannot withdraw a service until it has finished publishing it.
  zeroconf.on('published', ({ name }) => {
    const isWanted = published && name.startsWith(published.name);
    if (!isWanted) zeroconf.unpublishService(name);
  });

  function stop() {
    if (!published) return;
    zeroconf.unpublishService(published.name);
    published.stopWatching();
    published = null;
  }

  function publish(listing: SessionListing) {
    stop();
    // A TXT record cannot be changed, and peers cache it by name, so each listing gets a new one.
    count += 1;
    const name = `${count}-${listing.sessionId.slice(0, ID_CHARACTERS_IN_NAME)}`;
    const { port } = listing.address;
    zeroconf.publishService(
      SERVICE_NAME,
      'tcp',
      'local.',
      name,
      port,
      txtRecordOf(listing),
    );
    // iOS withdraws the services of an app that it suspends.
    const stopWatching = onForeground(
      () => Platform.OS === 'ios' && publish(listing),
    );
    published = { name, stopWatching };
  }

  return { publish, stop };
}

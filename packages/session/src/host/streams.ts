import { type Clock, splitTrackId } from '@group-music/protocol';
import type { SoundCloudClient } from '@group-music/soundcloud';
import { WHY } from '../shared/words.ts';
import type { Item } from './queue.ts';
import { CLOSED, type Source } from './source.ts';

const RENEW_AFTER_MS = 3 * 60_000;
/** A signed link has been seen to last five minutes. */
const TRUST_FOR_MS = 4 * 60_000;
/** One failure speaks for every SoundCloud item this long, which spares the request quota. */
const OFFLINE_FOR_MS = 15_000;

export interface StreamsOptions {
  readonly soundCloud: SoundCloudClient;
  readonly clock: Clock;
  onChange(): void;
}

export type Streams = ReturnType<typeof createStreams>;

/** Stream links for SoundCloud items. They age on the wall clock, which runs while the host sleeps. */
export function createStreams({ soundCloud, clock, onChange }: StreamsOptions) {
  const links = new WeakMap<Item, { uri: string; signedAt: number }>();
  const resolving = new WeakSet<Item>();
  const refused = new WeakSet<Item>();
  /** A server's error over one track says nothing of the others. */
  const faultedAt = new WeakMap<Item, number>();
  let failedAt: number | null = null;

  const isWithin = (since: number | null | undefined, ms: number) =>
    typeof since === 'number' && Math.abs(clock.now() - since) < ms;
  const isOffline = () => isWithin(failedAt, OFFLINE_FOR_MS);
  const isFaulty = (item: Item) =>
    refused.has(item) || isWithin(faultedAt.get(item), OFFLINE_FOR_MS);
  const needsLink = (item: Item) =>
    !resolving.has(item) &&
    !isOffline() &&
    !isFaulty(item) &&
    !isWithin(links.get(item)?.signedAt, RENEW_AFTER_MS);

  return {
    /** Whether a call to `open` would ask SoundCloud. */
    needsLink,
    forget: (item: Item) => links.delete(item),

    sourceOf(item: Item): Source {
      const link = links.get(item);
      if (isFaulty(item)) return { kind: 'lost', why: WHY.soundCloudRefused };
      if (isOffline()) return { kind: 'lost', why: WHY.soundCloudOffline };
      return link && isWithin(link.signedAt, TRUST_FOR_MS)
        ? { kind: 'ready', uri: link.uri }
        : CLOSED;
    },

    /** Gets a link, or renews one that is getting old. */
    async open(item: Item): Promise<void> {
      if (!needsLink(item)) return;
      resolving.add(item);
      const signedAt = clock.now();
      const link = await soundCloud.streamUrl(splitTrackId(item.track.id).key);
      resolving.delete(item);
      if (link.ok) links.set(item, { uri: link.value, signedAt });
      else if (link.error === 'notPlayable') refused.add(item);
      else if (link.error === 'serviceError') faultedAt.set(item, clock.now());
      else failedAt = clock.now();
      onChange();
    },
  };
}

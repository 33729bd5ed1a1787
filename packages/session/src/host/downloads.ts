import {
  type AudioExtension,
  fail,
  LIMITS,
  ok,
  type Payload,
  type Result,
  WINDOW_BYTES,
} from '@group-music/protocol';
import type { Link } from '../shared/link.ts';
import { SAY, WHY } from '../shared/words.ts';
import type { Item, Queue } from './queue.ts';
import type { Guest, Roster } from './roster.ts';
import type { Shelf } from './shelf.ts';
import type { SongFiles } from './song-files.ts';
import { STALL_MS } from './source.ts';

interface Transfer {
  readonly id: number;
  readonly item: Item;
  /** Null until the owner has described the file. */
  range: {
    readonly size: number;
    receivedBytes: number;
    ackedBytes: number;
  } | null;
  movedAtMs: number;
}

/** The one transfer that a connection carries. It ends with the connection, and resumes on the next. */
interface Lane {
  lastTransferId: number;
  /** The last one that the guest itself brought to an end, so nothing of it can still be on its way. */
  endedTransferId: number;
  transfer: Transfer | null;
}

export interface DownloadsOptions {
  readonly queue: Queue;
  readonly roster: Roster;
  readonly shelf: Shelf;
  readonly files: SongFiles;
  supports(extension: AudioExtension): boolean;
  awakeMs(): number;
  skip(item: Item, why: string): void;
  onChange(): void;
}

export type Downloads = ReturnType<typeof createDownloads>;

/** Fetches guests' queued songs as soon as they are added, the highest of each owner first. */
export function createDownloads(options: DownloadsOptions) {
  const { queue, roster, shelf, files, awakeMs, skip } = options;
  const lanes = new WeakMap<Link, Lane>();
  /** The revision of the owner's library under which they said that they don't share an item. */
  const disowned = new WeakMap<Item, number | undefined>();

  function laneOf(link: Link): Lane {
    const lane = lanes.get(link) ?? {
      lastTransferId: 0,
      endedTransferId: 0,
      transfer: null,
    };
    lanes.set(link, lane);
    return lane;
  }

  function isOffered(item: Item, ownerId: string): boolean {
    const isDisowned =
      disowned.has(item) && disowned.get(item) === shelf.revisionOf(ownerId);
    return !isDisowned && shelf.find(item.track.id) !== undefined;
  }

  function assign(link: Link, item: Item | undefined): void {
    const lane = laneOf(link);
    if (lane.transfer?.item === item) return;
    if (lane.transfer)
      link.send({
        type: 'fileCancel',
        payload: { transferId: lane.transfer.id },
      });
    lane.transfer = null;
    if (!item) return;
    const transferId = ++lane.lastTransferId;
    lane.transfer = { id: transferId, item, range: null, movedAtMs: awakeMs() };
    link.send({
      type: 'fileRequest',
      payload: { transferId, trackId: item.track.id },
    });
  }

  /** Null for a transfer that was cancelled while the message was on its way. */
  function transferOf(
    link: Link,
    transferId: number,
  ): Result<Transfer | null, string> {
    const { transfer, lastTransferId, endedTransferId } = laneOf(link);
    if (transferId <= endedTransferId || transferId > lastTransferId)
      return fail(SAY.unaskedChunk);
    return ok(transfer?.id === transferId ? transfer : null);
  }

  function end(link: Link): void {
    const lane = laneOf(link);
    lane.endedTransferId = lane.lastTransferId;
    lane.transfer = null;
    options.onChange();
  }

  function objectionTo({
    size,
    extension,
  }: Payload<'fileInfo'>): string | null {
    if (size === 0) return WHY.unreadable;
    if (size > LIMITS.fileBytes) return WHY.tooLarge;
    return options.supports(extension) ? null : WHY.unsupported(extension);
  }

  function takeInfo(
    link: Link,
    transfer: Transfer,
    info: Payload<'fileInfo'>,
  ): string | null {
    const { item, id: transferId } = transfer;
    if (transfer.range) return SAY.unaskedChunk;
    const objection = objectionTo(info);
    if (objection) {
      skip(item, objection);
      return null;
    }
    files.describe(item, info);
    files.allot(queue.playing(), queue.upcoming());
    options.onChange();
    const offset = files.receivedBytesOf(item);
    if (offset === null) {
      assign(link, undefined);
      return null;
    }
    transfer.range = {
      size: info.size,
      receivedBytes: offset,
      ackedBytes: offset,
    };
    link.send({ type: 'fileAck', payload: { transferId, offset } });
    return null;
  }

  function takeChunk(
    link: Link,
    transfer: Transfer,
    chunk: Payload<'fileChunk'>,
  ): string | null {
    const { range, item, id: transferId } = transfer;
    const isExpected =
      chunk.offset === range?.receivedBytes &&
      chunk.offset < range.ackedBytes + WINDOW_BYTES &&
      chunk.bytes.length ===
        Math.min(LIMITS.chunkBytes, range.size - chunk.offset);
    if (!isExpected) return SAY.unaskedChunk;
    if (files.receivedBytesOf(item) !== chunk.offset) {
      // Its file was evicted since the last chunk.
      assign(link, undefined);
      options.onChange();
      return null;
    }

    range.receivedBytes += chunk.bytes.length;
    const offset = range.receivedBytes;
    // Acknowledging only what is on disk keeps a slow disk from filling memory.
    files.append(item, chunk.bytes, () => {
      if (laneOf(link).transfer !== transfer) return;
      range.ackedBytes = offset;
      link.send({ type: 'fileAck', payload: { transferId, offset } });
    });
    if (offset === range.size) end(link);
    return null;
  }

  function takeError(
    link: Link,
    { item }: Transfer,
    { reason }: Payload<'fileError'>,
  ): null {
    // An app that has just restarted may share the song again once its library has loaded.
    if (reason === 'notShared')
      disowned.set(item, shelf.revisionOf(item.track.ownerDeviceId ?? ''));
    else skip(item, WHY.unreadable);
    end(link);
    return null;
  }

  function forTransfer<Content extends { transferId: number }>(
    take: (link: Link, transfer: Transfer, content: Content) => string | null,
  ) {
    return (link: Link, content: Content): string | null => {
      const transfer = transferOf(link, content.transferId);
      if (!transfer.ok) return transfer.error;
      if (!transfer.value) return null;
      transfer.value.movedAtMs = awakeMs();
      return take(link, transfer.value, content);
    };
  }

  return {
    // Each of these three returns the guest's offence, if any.
    receiveInfo: forTransfer(takeInfo),
    receiveChunk: forTransfer(takeChunk),
    receiveError: forTransfer(takeError),

    /** Why the rest of a guest's song cannot come now, or null if it can. */
    obstacleTo(item: Item, ownerId: string): string | null {
      if (files.isLanding(item)) return null;
      if (roster.get(ownerId)?.presence !== 'connected') return WHY.ownerAway;
      return isOffered(item, ownerId) || shelf.isArriving(ownerId)
        ? null
        : WHY.notShared;
    },

    /** Call after the `state` that lists the items has gone out: owners serve only what they see queued. */
    request(): void {
      const unserved = new Map<string | null, Guest>();
      for (const guest of roster.all())
        if (guest.link) unserved.set(guest.deviceId, guest);
      for (const item of queue.upcoming()) {
        const owner = unserved.get(item.track.ownerDeviceId);
        if (
          !owner?.link ||
          !files.wants(item) ||
          !isOffered(item, owner.deviceId)
        )
          continue;
        unserved.delete(owner.deviceId);
        assign(owner.link, item);
      }
      for (const { link } of unserved.values())
        if (link) assign(link, undefined);
    },

    skipStalled(): void {
      for (const { link } of roster.all()) {
        const transfer = link && laneOf(link).transfer;
        if (transfer && awakeMs() - transfer.movedAtMs >= STALL_MS)
          skip(transfer.item, WHY.stalled);
      }
    },
  };
}

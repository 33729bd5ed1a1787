import type { Message, Result } from '@group-music/protocol';
import type { Link } from '../shared/link.ts';
import { SAY } from '../shared/words.ts';
import type { Queue } from './queue.ts';
import type { Guest, Roster } from './roster.ts';
import type { Shelf } from './shelf.ts';

export interface AttendanceOptions {
  readonly roster: Roster;
  readonly queue: Queue;
  readonly shelf: Shelf;
  awakeMs(): number;
  announce(text: string): void;
  onChange(): void;
}

/** Tells a peer why, and hangs up. */
export function turnAway(link: Link, text: string): void {
  link.send({ type: 'error', payload: { seq: null, text } });
  link.close();
}

export type Attendance = ReturnType<typeof createAttendance>;

/** What follows when a guest arrives, falls silent, leaves or is removed. */
export function createAttendance(options: AttendanceOptions) {
  const { roster, queue, shelf, awakeMs, announce, onChange } = options;

  /** Without a reason the guest sees a dropped connection, and comes back by itself. */
  function hangUp(guest: Guest, reason?: string): void {
    if (guest.link && reason) turnAway(guest.link, reason);
    else guest.link?.close();
    guest.link = null;
  }

  function stopSharing(ownerId: string): void {
    shelf.set(ownerId, null);
    queue.removeSongsOf(ownerId);
  }

  function depart(guest: Guest, news: string): void {
    guest.presence = 'gone';
    guest.hasLeft = true;
    announce(news);
    stopSharing(guest.deviceId);
    queue.withdrawVotesOf(guest.deviceId);
    onChange();
  }

  return {
    hangUp,
    stopSharing,

    arrive(hello: Message<'hello'>, link: Link): Result<Guest, string> {
      const identified = roster.identify(hello);
      if (!identified.ok) return identified;
      const guest = identified.value;
      const { runId, name } = hello.payload;

      const isNewRun = runId !== guest.run.id;
      hangUp(guest, isNewRun ? SAY.joinedElsewhere : undefined);
      if (isNewRun) roster.startRun(guest, runId);
      if (guest.hasLeft) announce(SAY.joined(name));
      Object.assign(guest, {
        name,
        link,
        presence: 'connected',
        hasLeft: false,
        lastHeardMs: awakeMs(),
      } satisfies Partial<Guest>);
      // These go ahead of the state that acknowledges them, or a second drop could undo an action without a word.
      for (const [seq, text] of guest.run.refusals)
        link.send({ type: 'error', payload: { seq, text } });
      onChange();
      return identified;
    },

    leave(guest: Guest): void {
      hangUp(guest);
      depart(guest, SAY.left(guest.name));
    },

    expel(deviceId: string): void {
      const guest = roster.get(deviceId);
      if (!guest) return;
      roster.ban(deviceId);
      if (guest.hasLeft) return;
      hangUp(guest, SAY.removedByHost);
      depart(guest, SAY.wasRemoved(guest.name));
    },

    /** Silence is not Leave: a phone in a pocket keeps its votes, and the songs that the host holds. */
    review(hostHasSlept: boolean): void {
      for (const guest of roster.present()) {
        if (hostHasSlept && guest.presence === 'connected')
          guest.lastHeardMs = awakeMs();
        const presence = roster.presenceOf(guest);
        if (presence === guest.presence) {
          guest.link?.heartbeatIfQuiet();
          continue;
        }
        guest.presence = presence;
        hangUp(guest);
        if (presence === 'gone') shelf.set(guest.deviceId, null);
        onChange();
      }
    },
  };
}

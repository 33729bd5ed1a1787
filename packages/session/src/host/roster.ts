import {
  type Body,
  encodeMessage,
  fail,
  LIMITS,
  type Message,
  ok,
  type Presence,
  type Result,
  SOUNDCLOUD_OWNER,
  TIMING,
} from '@group-music/protocol';
import type { Link } from '../shared/link.ts';
import { SAY } from '../shared/words.ts';
import { createGuestRun, type GuestRun } from './guest-run.ts';
import { createRateLimit } from './rate-limit.ts';

/** Enough to recognise a hello that was still on its way when the app restarted. */
const REMEMBERED_RUNS = 4;

export interface Guest {
  readonly deviceId: string;
  readonly secret: string;
  readonly mayAct: () => boolean;
  name: string;
  presence: Presence;
  /** Left by choice, as opposed to falling silent. */
  hasLeft: boolean;
  lastHeardMs: number;
  link: Link | null;
  run: GuestRun;
  earlierRunIds: string[];
}

export interface RosterOptions {
  readonly sessionId: string;
  readonly hostId: string;
  awakeMs(): number;
  /** Those who must not be forgotten. */
  namedPeople(): ReadonlySet<string | null>;
}

export type Roster = ReturnType<typeof createRoster>;

/** Who has joined, who may join, and how to reach them. */
export function createRoster({
  sessionId,
  hostId,
  awakeMs,
  namedPeople,
}: RosterOptions) {
  const guests = new Map<string, Guest>();
  const banned = new Set<string>();
  const all = () => [...guests.values()];
  const present = () => all().filter(({ presence }) => presence !== 'gone');

  function makeRoomForStranger(): boolean {
    if (guests.size + 1 < LIMITS.knownPeople) return true;
    const named = namedPeople();
    const forgotten = all().find(
      ({ presence, deviceId }) => presence === 'gone' && !named.has(deviceId),
    );
    return forgotten !== undefined && guests.delete(forgotten.deviceId);
  }

  function refusalOf({ senderId, payload }: Message<'hello'>): string | null {
    const known = guests.get(senderId);
    if (!senderId || senderId === SOUNDCLOUD_OWNER) return SAY.notYou;
    if (senderId === hostId) return SAY.isHost;
    if (banned.has(senderId)) return SAY.removedByHost;
    if (known && known.secret !== payload.secret) return SAY.wrongSecret;
    if (known?.earlierRunIds.includes(payload.runId))
      return SAY.joinedElsewhere;
    if (known && known.presence !== 'gone') return null;
    // Each return is a toast on every phone.
    if (known?.hasLeft && !known.mayAct()) return SAY.tooFast;
    const hasSeat = present().length + 1 < LIMITS.participants;
    return hasSeat && (known || makeRoomForStranger()) ? null : SAY.sessionFull;
  }

  return {
    all,
    present,
    get: (deviceId: string) => guests.get(deviceId),
    ban: (deviceId: string) => banned.add(deviceId),
    connectedCount: () =>
      1 + all().filter(({ presence }) => presence === 'connected').length,

    /** The record for a hello that proves itself; a stranger gets a new one, not yet present. */
    identify(hello: Message<'hello'>): Result<Guest, string> {
      const refusal = refusalOf(hello);
      if (refusal) return fail(refusal);
      const guest = guests.get(hello.senderId) ?? {
        deviceId: hello.senderId,
        secret: hello.payload.secret,
        mayAct: createRateLimit(awakeMs),
        name: hello.payload.name,
        presence: 'gone',
        hasLeft: true,
        lastHeardMs: awakeMs(),
        link: null,
        run: createGuestRun(hello.payload.runId),
        earlierRunIds: [],
      };
      guests.set(guest.deviceId, guest);
      return ok(guest);
    },

    startRun(guest: Guest, runId: string): void {
      guest.earlierRunIds = [guest.run.id, ...guest.earlierRunIds].slice(
        0,
        REMEMBERED_RUNS,
      );
      guest.run = createGuestRun(runId);
    },

    /** What the length of a guest's silence makes them. */
    presenceOf(guest: Guest): Presence {
      const silentMs = awakeMs() - guest.lastHeardMs;
      if (silentMs >= TIMING.removedAfterMs) return 'gone';
      return silentMs >= TIMING.disconnectedAfterMs ? 'away' : 'connected';
    },

    broadcast(body: Body): void {
      const frame = encodeMessage(
        { sessionId, senderId: hostId, seq: 0 },
        body,
      );
      for (const { link } of guests.values()) link?.sendFrame(frame);
    },
  };
}

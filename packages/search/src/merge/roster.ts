import type { Clock, Track } from '@group-music/protocol';
import { compareText } from '../collections.ts';
import { buildLibrary } from '../library/library.ts';
import { runInSlices, type Work } from '../slices.ts';
import { type Member, toMember } from './member.ts';
import {
  applyLinks,
  planArrival,
  planDeparture,
  type Trace,
  traceOf,
} from './relink.ts';

/** The libraries that are in, and the builds of those on their way. */
export class Roster {
  /** By owner id, so that nothing depends on who came first. A new array at each change. */
  members: readonly Member[] = [];
  /** Every slot is below this. */
  slotCount = 0;
  /** Those who have left since the last arrival, which frees their addresses in its own slices. */
  private gone: readonly Trace[] = [];
  private readonly clock: Clock;
  private readonly onChange: () => void;
  /** Each owner's latest call. A build that is no longer here gives up. */
  private readonly wanted = new Map<string, Work>();
  /** Builds take turns, so that twelve at once are no harder on the screen than one. */
  private lastBuild: Promise<unknown> = Promise.resolve();

  constructor(clock: Clock, onChange: () => void) {
    this.clock = clock;
    this.onChange = onChange;
  }

  set(ownerId: string, tracks: readonly Track[]): Promise<void> {
    const work = this.admit(ownerId, [...tracks]);
    const isWanted = () => this.wanted.get(ownerId) === work;
    this.wanted.set(ownerId, work);
    const build = this.lastBuild.then(() =>
      runInSlices(work, this.clock, isWanted),
    );
    this.lastBuild = Promise.allSettled([build]);
    return build;
  }

  remove(ownerId: string): void {
    this.wanted.delete(ownerId);
    const left = this.find(ownerId);
    if (!left) return;
    this.members = this.members.filter((member) => member !== left);
    const trace = traceOf(left);
    this.gone = [...this.gone, trace];
    applyLinks(planDeparture(this.members, trace));
    this.onChange();
  }

  /** Everyone, or the one owner of a filter. */
  within(ownerId: string | undefined): readonly Member[] {
    if (ownerId === undefined) return this.members;
    return this.members.filter((member) => member.ownerId === ownerId);
  }

  private find(ownerId: string): Member | undefined {
    return this.within(ownerId)[0];
  }

  private *admit(ownerId: string, tracks: readonly Track[]): Work {
    const library = yield* buildLibrary(ownerId, tracks);
    for (;;) {
      const before = this.members;
      const left = this.find(ownerId);
      const others = before.filter((member) => member !== left);
      const arrived = toMember(library, others);
      const after = [...others, arrived].sort((a, b) =>
        compareText(a.ownerId, b.ownerId),
      );
      const gone = left ? [...this.gone, traceOf(left)] : this.gone;
      const changes = yield* planArrival(after, arrived, gone);
      // Someone left between two slices, so the plan may point at their rows.
      if (this.members !== before) continue;
      applyLinks(changes);
      this.members = after;
      this.gone = [];
      this.slotCount = Math.max(...after.map(({ end }) => end));
      this.onChange();
      return;
    }
  }
}

import type { Shelf } from '../library/shelf.ts';
import { HEAVY_STEPS, LIGHT_STEPS, type Work } from '../slices.ts';
import { type Key, NO_KEY } from '../text/keys.ts';
import type { Group } from '../types.ts';
import {
  GROUPS,
  type Links,
  type Member,
  type Place,
  placesWithKey,
} from './member.ts';
import { toRecordings } from './recordings.ts';

/** Copies of the links that will change, so that searches see none of it until `applyLinks`. */
export type LinkChanges = Map<Links, Links>;

function draftOf(changes: LinkChanges, links: Links): Links {
  let draft = changes.get(links);
  if (!draft) {
    const { base, slots, shared } = links;
    draft = { base, slots: slots.slice(), shared: shared.slice() };
    changes.set(links, draft);
  }
  return draft;
}

/** Gives one slot to the rows of one key, or for tracks, to each recording among them. */
function link(group: Group, places: Place[], changes: LinkChanges): void {
  const isShared = places.length > 1;
  for (const same of group === 'tracks' ? toRecordings(places) : [places]) {
    let slot: number | undefined;
    for (const { member, row } of same) {
      const draft = draftOf(changes, member.links[group]);
      slot ??= draft.base + row;
      draft.slots[row] = slot;
      draft.shared[row] = isShared ? 1 : 0;
    }
  }
}

/** Marks the rows of `shelf` whose key another row has, there or on one of `shelves`. */
function* findRepeated(shelf: Shelf, shelves: readonly Shelf[]) {
  const lowBits = new Int32Array(shelf.keys);
  const repeated = new Uint8Array(shelf.size);
  for (const other of shelves) {
    const { buckets, chains, keys } = other;
    const mask = buckets.length - 1;
    for (let from = 0; from < shelf.size; from += LIGHT_STEPS) {
      const to = Math.min(from + LIGHT_STEPS, shelf.size);
      for (let row = from; row < to; row++) {
        let next = buckets[(lowBits[row] ?? 0) & mask] ?? 0;
        for (; next !== 0; next = chains[next - 1] ?? 0) {
          if (keys[next - 1] !== shelf.keys[row]) continue;
          if (other === shelf && next - 1 === row) continue;
          repeated[row] = 1;
          break;
        }
      }
      yield;
    }
  }
  return repeated;
}

/**
 * Works out the links among `members` once one library has left, arrived, or both. Only the keys
 * of those two are looked at.
 */
export function* planLinks(
  members: readonly Member[],
  left: Member | undefined,
  arrived: Member | undefined,
): Work<LinkChanges> {
  const changes: LinkChanges = new Map();
  for (const group of GROUPS) {
    const stale = new Set<Key>();
    const addStale = ({ keys }: Shelf, marks: Uint8Array) => {
      let row = marks.indexOf(1);
      for (; row !== -1; row = marks.indexOf(1, row + 1)) {
        stale.add(keys[row] ?? NO_KEY);
      }
    };
    if (left) addStale(left.shelves[group], left.links[group].shared);
    if (arrived) {
      const shelf = arrived.shelves[group];
      const shelves = members.map((member) => member.shelves[group]);
      addStale(shelf, yield* findRepeated(shelf, shelves));
    }
    let step = 0;
    for (const key of stale) {
      if (step++ % HEAVY_STEPS === 0) yield;
      link(group, placesWithKey(members, group, key), changes);
    }
  }
  return changes;
}

export function applyLinks(changes: LinkChanges): void {
  for (const [links, draft] of changes) {
    links.slots.set(draft.slots);
    links.shared.set(draft.shared);
  }
}

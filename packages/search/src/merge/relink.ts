import { isPause, type Work } from '../slices.ts';
import type { Key } from '../text/keys.ts';
import type { Group } from '../types.ts';
import { GROUPS, type Links, type Member, placesWithKey } from './member.ts';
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

function linkKey(
  members: readonly Member[],
  group: Group,
  key: Key,
  changes: LinkChanges,
): void {
  const places = placesWithKey(members, group, key);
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

/** True when a second row has the key. Most have none, so this path allocates nothing. */
function isRepeated(shelves: readonly Member['shelves'][Group][], key: Key) {
  let count = 0;
  const low = key | 0;
  for (let i = 0; i < shelves.length; i++) {
    const shelf = shelves[i];
    if (!shelf) continue;
    let next = shelf.buckets[low & (shelf.buckets.length - 1)] ?? 0;
    for (; next !== 0; next = shelf.chains[next - 1] ?? 0) {
      if (shelf.keys[next - 1] === key && ++count > 1) return true;
    }
  }
  return false;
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
    const shelves = members.map((member) => member.shelves[group]);
    const stale = new Set<Key>();
    const { shared } = left?.links[group] ?? {};
    left?.shelves[group].keys.forEach((key, row) => {
      if (shared?.[row]) stale.add(key);
    });
    let step = 0;
    for (const key of arrived?.shelves[group].keys ?? []) {
      if (isRepeated(shelves, key)) stale.add(key);
      if (isPause(step++)) yield;
    }
    for (const key of stale) {
      linkKey(members, group, key, changes);
      if (isPause(step++)) yield;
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

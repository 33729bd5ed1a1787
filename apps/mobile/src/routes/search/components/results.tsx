import type { Group } from '@group-music/search';
import { useOpenPage } from '@/hooks/use-open-page';
import { useCatalog } from '@/stores/catalog';
import {
  GROUP_TITLES,
  matchEntries,
  section,
  showAll,
  titleWithTotal,
} from '../entries';
import { NearMissNote } from './near-miss-note';
import { NoMatches } from './no-matches';
import { ShortList } from './short-list';

/** Few artists and albums, so that the first songs show above the keyboard even when those lead. */
const SHOWN: Readonly<Record<Group, number>> = {
  tracks: 6,
  artists: 2,
  albums: 2,
};

interface Props {
  query: string;
  ownerId: string | undefined;
}

export function Results({ query, ownerId }: Props) {
  const openPage = useOpenPage();
  const results = useCatalog().search(query, { ownerId, limit: SHOWN.tracks });
  const { groups, totals } = results;
  const entries = groups.flatMap((group) =>
    section(
      titleWithTotal(GROUP_TITLES[group], totals[group]),
      matchEntries(results, group).slice(
        0,
        group === groups.at(-1) ? undefined : SHOWN[group],
      ),
      showAll(group, () =>
        openPage({ pathname: '/search/all/[group]', params: { group, query } }),
      ),
    ),
  );

  return (
    <ShortList
      subject={`${ownerId} ${query}`}
      entries={entries}
      highlight={results.highlight}
    >
      {entries.length === 0 ? (
        <NoMatches query={query} ownerId={ownerId} />
      ) : (
        results.approximate && <NearMissNote />
      )}
    </ShortList>
  );
}

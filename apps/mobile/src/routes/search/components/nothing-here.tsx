import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { inSentence } from '@/components/wording';
import { usePeople } from '@/hooks/use-people';
import { filterBy } from '@/stores/search';

interface Props {
  /** The start of a sentence, such as "No albums". */
  what: string;
  ownerId: string | undefined;
  /** Other things to try. */
  children?: ReactNode;
}

/** Says where it looked, and offers to look wider when a filter may be why. */
export function NothingHere({ what, ownerId, children }: Props) {
  const owner = usePeople().find(({ deviceId }) => deviceId === ownerId);
  const name = owner ? inSentence(owner.name) : 'anyone';
  const whose = owner?.isSelf ? 'your' : `${name}’s`;
  return (
    <EmptyState icon="magnify" message={`${what} in ${whose} library.`}>
      {owner && (
        <Button
          tone="primary"
          icon="filter-remove"
          label="Clear filter"
          onPress={() => filterBy(undefined)}
        />
      )}
      {children}
    </EmptyState>
  );
}

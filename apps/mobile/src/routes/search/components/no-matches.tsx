import { Button } from '@/components/button';
import { inSentence } from '@/components/wording';
import { useOpenPage } from '@/hooks/use-open-page';
import { NothingHere } from './nothing-here';

interface Props {
  query: string;
  ownerId: string | undefined;
}

export function NoMatches({ query, ownerId }: Props) {
  const openPage = useOpenPage();
  const words = query.trim();
  return (
    <NothingHere
      ownerId={ownerId}
      what={`No results for “${inSentence(words)}”`}
    >
      <Button
        tone={ownerId ? 'secondary' : 'primary'}
        icon="soundcloud"
        label="Try SoundCloud"
        onPress={() =>
          openPage({ pathname: '/soundcloud', params: { query: words } })
        }
      />
    </NothingHere>
  );
}

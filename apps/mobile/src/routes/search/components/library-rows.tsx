import { View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { count, inSentence } from '@/components/wording';
import { useOpenPage } from '@/hooks/use-open-page';
import type { Person } from '@/hooks/use-people';
import { visitLibrary } from '@/stores/search';
import { OPENS_PAGE } from './collection-rows';

function statusOf({ connected, isArriving }: Person): string | undefined {
  if (!connected) return 'Away';
  return isArriving ? 'Arriving' : undefined;
}

interface LibraryProps {
  person: Person;
}

export function LibraryRow({ person }: LibraryProps) {
  const { deviceId, name, color, isSelf, trackCount } = person;
  const openPage = useOpenPage();
  return (
    <Row
      title={isSelf ? 'Your library' : `${inSentence(name)}’s library`}
      subtitle={count(trackCount, 'song')}
      status={statusOf(person)}
      leading={<Avatar name={name} color={color} />}
      accessory={OPENS_PAGE}
      onPress={() => {
        visitLibrary(deviceId);
        openPage('/search/library');
      }}
    />
  );
}

interface EveryoneProps {
  trackCount: number;
}

export function EveryoneRow({ trackCount }: EveryoneProps) {
  const openPage = useOpenPage();
  return (
    <Row
      title="Everyone’s music"
      subtitle={count(trackCount, 'song')}
      leading={
        <View className="size-11 items-center justify-center rounded-control bg-accent-soft">
          <Icon name="account-multiple" color="accent-text" />
        </View>
      }
      accessory={OPENS_PAGE}
      onPress={() => openPage('/search/library')}
    />
  );
}

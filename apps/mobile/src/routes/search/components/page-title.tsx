import { View } from 'react-native';
import { Artwork } from '@/components/artwork';
import { Text } from '@/components/text';
import { useHasRoom } from '@/hooks/use-has-room';

interface Props {
  kind: 'Artist' | 'Album';
  name: string;
  details: string;
}

/** The name is never cut here, as it may be in a row. */
export function PageTitle({ kind, name, details }: Props) {
  const hasRoom = useHasRoom();
  return (
    <View className="flex-row items-center gap-4 py-3">
      {hasRoom && (
        <Artwork
          song={{ album: name, title: '' }}
          size={88}
          isRound={kind === 'Artist'}
        />
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="label" tone="muted">
          {kind}
        </Text>
        <Text role="heading" aria-level={2} variant="headline">
          {name}
        </Text>
        <Text variant="small" tone="muted">
          {details}
        </Text>
      </View>
    </View>
  );
}

import { View } from 'react-native';
import { usePersonColor } from '@/hooks/use-person-color';
import { Text } from './text';
import { inSentence } from './wording';

interface Props {
  /** Both are null for SoundCloud. */
  ownerId: string | null;
  ownerName: string | null;
  addedByName?: string;
}

/** Whose a song is and who queued it. Each part is cut by itself, so a long name hides neither. */
export function SongCredit({ ownerId, ownerName, addedByName }: Props) {
  const color = usePersonColor(ownerId ?? '');
  return (
    <View className="flex-row flex-wrap gap-x-2 pt-0.5">
      <View className="max-w-full flex-row items-center gap-1.5">
        {ownerId !== null && (
          <View className="size-2" style={{ backgroundColor: color }} />
        )}
        <Text variant="caption" numberOfLines={1} className="shrink">
          From {inSentence(ownerName ?? 'SoundCloud')}
        </Text>
      </View>
      {addedByName ? (
        <Text variant="caption" tone="muted" numberOfLines={1}>
          added by {inSentence(addedByName)}
        </Text>
      ) : null}
    </View>
  );
}

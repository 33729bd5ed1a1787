import type { QueueItem } from '@group-music/protocol';
import { View } from 'react-native';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { useVote } from '@/hooks/use-vote';
import { MAX_CONTROL_FONT_SCALE } from '@/theme/tokens';

interface Props {
  item: QueueItem;
  disabled: boolean;
}

export function VoteButtons({ item, disabled }: Props) {
  const { vote, tap, canVote } = useVote(item);
  const { score, track } = item;
  const signedTone = score > 0 ? 'accent' : 'primary';
  return (
    <View className="flex-row items-center">
      <IconButton
        icon={vote === 1 ? 'arrow-up-bold' : 'arrow-up-bold-outline'}
        tone={vote === 1 ? 'selected' : 'plain'}
        label={`Vote up: ${track.title}`}
        isOn={vote === 1}
        disabled={disabled || !canVote}
        onPress={() => tap(1)}
      />
      <Text
        testID="score"
        accessibilityLabel={`Score ${score}`}
        variant="figure"
        tone={score === 0 ? 'muted' : signedTone}
        centered
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="min-w-6"
      >
        {score}
      </Text>
      <IconButton
        icon={vote === -1 ? 'arrow-down-bold' : 'arrow-down-bold-outline'}
        tone={vote === -1 ? 'against' : 'plain'}
        label={`Vote down: ${track.title}`}
        isOn={vote === -1}
        disabled={disabled || !canVote}
        onPress={() => tap(-1)}
      />
    </View>
  );
}

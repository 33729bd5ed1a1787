import { View } from 'react-native';
import { Button } from '@/components/button';
import { useHostSession } from '@/stores/session';

interface Props {
  playingId: string | undefined;
  isPaused: boolean;
}

/** Draws nothing for a guest. */
export function HostControls({ playingId, isPaused }: Props) {
  const host = useHostSession();
  if (!host) return null;
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">
        <Button
          tone="primary"
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? 'Play' : 'Pause'}
          disabled={!playingId && !isPaused}
          onPress={() => (isPaused ? host.play() : host.pause())}
        />
      </View>
      <View className="flex-1">
        <Button
          icon="skip-next"
          label="Skip"
          disabled={!playingId}
          onPress={() => playingId && host.skip(playingId)}
        />
      </View>
    </View>
  );
}

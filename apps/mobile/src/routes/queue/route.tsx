import { useState } from 'react';
import { View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { LIST_PADDING } from '@/components/list';
import { SectionLabel } from '@/components/section-label';
import { useBackAsksToLeave } from '@/hooks/use-back-asks-to-leave';
import { useHeldQueue } from '@/hooks/use-held-queue';
import { MOTION_MS } from '@/theme/tokens';
import { EmptyQueue } from './components/empty-queue';
import { NowPlaying } from './components/now-playing';
import { QueueRow } from './components/queue-row';
import { SongSheet } from './components/song-sheet';

// Reanimated leaves this out when the system asks for reduced motion.
const ROW_MOVE = LinearTransition.duration(MOTION_MS);

export function QueueRoute() {
  const { rows, touchHandlers } = useHeldQueue();
  const [openedId, setOpenedId] = useState<string | null>(null);
  useBackAsksToLeave();

  return (
    <>
      <View className="flex-1" {...touchHandlers}>
        <Animated.FlatList
          data={rows}
          keyExtractor={(item) => item.track.id}
          renderItem={({ item }) => (
            <QueueRow item={item} onOpen={setOpenedId} />
          )}
          itemLayoutAnimation={ROW_MOVE}
          windowSize={5}
          contentContainerStyle={LIST_PADDING}
          ListHeaderComponent={
            <View className="gap-4 pb-2">
              <NowPlaying />
              <SectionLabel>{`Up next (${rows.length})`}</SectionLabel>
            </View>
          }
          ListEmptyComponent={EmptyQueue}
        />
      </View>
      {openedId && (
        <SongSheet itemId={openedId} onClose={() => setOpenedId(null)} />
      )}
    </>
  );
}

import type { QueueItem } from '@group-music/protocol';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Artwork } from '@/components/artwork';
import { PersonLine } from '@/components/person-line';
import { Row } from '@/components/row';
import { SwipeToRemove } from '@/components/swipe-to-remove';
import { useHostSession, useSessionView } from '@/stores/session';
import { credit } from '../credit';
import { VoteButtons } from './vote-buttons';

/** Below this width, at normal text size, the words need the artwork's room. */
const WIDTH_FOR_ARTWORK = 350;

interface Props {
  item: QueueItem;
  onOpen: (itemId: string) => void;
}

export const QueueRow = memo(function QueueRow({ item, onOpen }: Props) {
  const { track } = item;
  const host = useHostSession();
  const { width, fontScale } = useWindowDimensions();
  // A row that left the queue keeps its place while a finger is down.
  const isGone = useSessionView(
    (view) => !view.queue.some((live) => live.track.id === track.id),
  );
  const isPreparing = item.state === 'preparing';

  const row = (
    <Row
      title={track.title}
      subtitle={track.artist}
      status={isPreparing ? 'preparing' : undefined}
      leading={
        width / fontScale >= WIDTH_FOR_ARTWORK && (
          <Artwork song={track} uri={track.artworkUri} />
        )
      }
      actions={<VoteButtons item={item} disabled={isGone} />}
      onPress={() => onOpen(item.id)}
    >
      <PersonLine deviceId={track.ownerDeviceId}>{credit(item)}</PersonLine>
    </Row>
  );

  return (
    <View
      testID="queue-row"
      className={`pb-2 ${isGone ? 'opacity-30' : 'opacity-100'}`}
    >
      {host ? (
        <SwipeToRemove onRemove={() => host.remove(item.id)}>
          {row}
        </SwipeToRemove>
      ) : (
        row
      )}
    </View>
  );
});

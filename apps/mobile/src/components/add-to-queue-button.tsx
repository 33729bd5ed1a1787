import type { Track } from '@group-music/protocol';
import { useAddToQueue } from '@/hooks/use-add-to-queue';
import { IconButton } from './icon-button';

interface Props {
  track: Track;
}

/** Stays pressable once the song is queued, because adding it again is an up-vote. */
export function AddToQueueButton({ track }: Props) {
  const { add, isQueued } = useAddToQueue(track);
  return (
    <IconButton
      icon={isQueued ? 'check-bold' : 'plus-thick'}
      tone={isQueued ? 'selected' : 'primary'}
      label={`Add to queue: ${track.title}${isQueued ? ', already queued' : ''}`}
      onPress={add}
    />
  );
}

import type { QueueItem } from '@group-music/protocol';
import { SongCredit } from '@/components/song-credit';

interface Props {
  item: QueueItem;
}

export function ItemCredit({ item }: Props) {
  return (
    <SongCredit
      ownerId={item.track.ownerDeviceId}
      ownerName={item.ownerName}
      addedByName={item.addedByName}
    />
  );
}

import type { Track } from '@group-music/protocol';
import { AddToQueueButton } from '@/components/add-to-queue-button';
import { Artwork } from '@/components/artwork';
import { PersonLine } from '@/components/person-line';
import { Row } from '@/components/row';
import { inSentence } from '@/components/wording';
import { useSessionView } from '@/stores/session';

interface Props {
  track: Track;
}

export function SongRow({ track }: Props) {
  const ownerName = useSessionView(
    (view) =>
      view.participants.find(({ deviceId }) => deviceId === track.ownerDeviceId)
        ?.name,
  );
  return (
    <Row
      title={track.title}
      subtitle={track.artist}
      leading={<Artwork song={track} />}
      actions={<AddToQueueButton track={track} />}
    >
      {ownerName ? (
        <PersonLine deviceId={track.ownerDeviceId}>
          {`From ${inSentence(ownerName)}`}
        </PersonLine>
      ) : null}
    </Row>
  );
}

import { type SoundCloudTrack, soundCloudTrack } from '@group-music/protocol';
import { AddToQueueButton } from '@/components/add-to-queue-button';
import { IconButton } from '@/components/icon-button';
import { SoundCloudRow } from '@/components/soundcloud-row';
import { toggleBookmark, useBookmarks } from '@/stores/bookmarks';
import { togglePreview, usePreview } from '@/stores/preview';
import { useSession } from '@/stores/session';

interface Props {
  track: SoundCloudTrack;
}

export function ResultRow({ track }: Props) {
  const isInSession = useSession() !== null;
  const isBookmarked = useBookmarks((saved) => saved.keys.has(track.urn));
  const isPreviewed = usePreview((preview) => preview?.urn === track.urn);

  const mainAction = isInSession ? (
    <AddToQueueButton track={soundCloudTrack(track)} />
  ) : (
    <IconButton
      icon={isPreviewed ? 'stop' : 'play'}
      tone={isPreviewed ? 'selected' : 'primary'}
      label={`Preview: ${track.title}`}
      isOn={isPreviewed}
      onPress={() => togglePreview(track)}
    />
  );
  return (
    <SoundCloudRow
      track={track}
      actions={
        <>
          <IconButton
            icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
            tone={isBookmarked ? 'selected' : 'plain'}
            label={`Bookmark: ${track.title}`}
            isOn={isBookmarked}
            onPress={() => toggleBookmark(track)}
          />
          {track.streamable && mainAction}
        </>
      }
    />
  );
}

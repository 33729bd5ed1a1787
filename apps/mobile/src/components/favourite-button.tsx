import type { Track } from '@group-music/protocol';
import { tick } from '@/platform/haptics';
import {
  favourites,
  saveFavourite,
  songKey,
  useFavourites,
} from '@/stores/favourites';
import { IconButton } from './icon-button';

interface Props {
  track: Track;
  ownerName: string;
}

export function FavouriteButton({ track, ownerName }: Props) {
  const key = songKey(track.title, track.artist, track.album);
  const isOn = useFavourites((saved) => saved.keys.has(key));

  function toggle() {
    tick();
    void (isOn ? favourites.remove(key) : saveFavourite(track, ownerName));
  }

  return (
    <IconButton
      icon={isOn ? 'heart' : 'heart-outline'}
      tone={isOn ? 'against' : 'plain'}
      label={`Favourite: ${track.title}`}
      isOn={isOn}
      onPress={toggle}
    />
  );
}

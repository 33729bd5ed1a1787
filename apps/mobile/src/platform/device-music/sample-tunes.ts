import { Asset } from 'expo-asset';
import lastExit from '../../../assets/samples/last-exit.mp3';
import paperLanterns from '../../../assets/samples/paper-lanterns.mp3';
import porchLight from '../../../assets/samples/porch-light.mp3';
import tailgateSunrise from '../../../assets/samples/tailgate-sunrise.mp3';
import { fetchBlob } from './blob-file';

const TUNES = [lastExit, paperLanterns, porchLight, tailgateSunrise];

/** Only the browser's adapter imports these, so they stay out of the phone apps. */
export function sampleTunes(): Promise<File[]> {
  return Promise.all(
    TUNES.map(async (tune, index) => {
      const blob = await fetchBlob(Asset.fromModule(tune).uri);
      return new File([blob], `Sample ${index + 1}.mp3`, {
        type: 'audio/mpeg',
      });
    }),
  );
}

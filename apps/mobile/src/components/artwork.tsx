import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { COVER_SIZE, coverArt } from '@/theme/cover-art';
import { Path, Svg } from './svg';

interface Props {
  /** The drawn cover comes from the album, or from the title when there is none. */
  song: { readonly album: string; readonly title: string };
  uri?: string | null;
  size?: number;
  /** For an artist. */
  isRound?: boolean;
}

/** The drawn cover stays underneath, so a picture that is slow or broken leaves no hole. */
export function Artwork({ song, uri, size = 48, isRound }: Props) {
  const name = song.album || song.title;
  const corner = size > 64 ? 12 : 8;
  return (
    <View
      aria-hidden
      className="overflow-hidden"
      style={{
        width: size,
        height: size,
        borderRadius: isRound ? size / 2 : corner,
      }}
    >
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${COVER_SIZE} ${COVER_SIZE}`}
      >
        {coverArt(name).map(({ fill, path }, layer) => (
          <Path key={layer} fill={fill} d={path} />
        ))}
      </Svg>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

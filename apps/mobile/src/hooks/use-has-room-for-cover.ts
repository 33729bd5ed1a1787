import { useWindowDimensions } from 'react-native';

const LEAST_WIDTH = 350;

/** On a narrow screen, or with large text, a row's words need the cover's room. */
export function useHasRoomForCover(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= LEAST_WIDTH;
}

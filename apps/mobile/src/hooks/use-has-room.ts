import { useWindowDimensions } from 'react-native';

const LEAST_WIDTH = 350;

/** False on a narrow screen, or with large text, where the words need the room that pictures take. */
export function useHasRoom(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= LEAST_WIDTH;
}

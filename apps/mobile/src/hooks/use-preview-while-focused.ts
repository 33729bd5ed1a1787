import { useFocusEffect } from 'expo-router';
import { stopPreview } from '@/stores/preview';

function stopOnLeaving() {
  return stopPreview;
}

/** A preview ends with the screen that started it, so none is playing by the time a session starts. */
export function usePreviewWhileFocused(): void {
  useFocusEffect(stopOnLeaving);
}

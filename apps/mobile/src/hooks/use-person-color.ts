import { useSessionView } from '@/stores/session';
import { personColor } from '@/theme/person-color';

export function usePersonColor(deviceId: string): string {
  return useSessionView((view) => personColor(deviceId, view.participants));
}

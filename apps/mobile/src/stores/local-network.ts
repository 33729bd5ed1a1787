import { create } from 'zustand';
import { localNetwork } from '@/platform/local-network';

export const useLocalNetwork = create(() => ({ isDenied: false }));

export async function checkLocalNetwork(): Promise<void> {
  useLocalNetwork.setState({ isDenied: !(await localNetwork.isAllowed()) });
}

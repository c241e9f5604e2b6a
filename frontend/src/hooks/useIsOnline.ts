import { useStore } from 'zustand';
import { useSession } from '../contexts/SessionContext';

export function useIsOnline(): boolean {
  return useStore(useSession().connectionStore, (state) => state.isOnline);
}

import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useSession } from '../contexts/SessionContext';
import { useColors } from './useColors';

/** Sends the queues and refetches the open screen. */
export function usePullToRefresh(): RefreshControlProps {
  const { synchronize } = useSession();
  const { primary, surface } = useColors();
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void synchronize().then(() => setRefreshing(false));
  }
  return { refreshing, onRefresh, tintColor: primary, colors: [primary], progressBackgroundColor: surface };
}

import { use, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { ScreenLayoutContext } from '../../contexts/ScreenLayoutContext';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';

/** A screen's scrolling content, with pull to refresh. */
export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[use(ScreenLayoutContext), styles.content]}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...usePullToRefresh()} />}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: 12 } });

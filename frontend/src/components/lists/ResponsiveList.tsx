import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { ScreenLayoutContext } from '../../contexts/ScreenLayoutContext';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { Column } from '../layouts/Stack';
import { EmptyState } from '../states/EmptyState';
import { QueryPlaceholder } from '../states/QueryContent';
import { StaleDataNotice } from '../states/StaleDataNotice';
import { useListContent, type ListContent, type ListOptions } from './useListContent';

export function ContentList({ query, header, renderRow, emptyState }: ListContent): ReactElement {
  const { t } = useTranslation();
  // The empty View adds one gap after the header, and none when the header renders nothing.
  const headerElement = (
    <Column>
      <StaleDataNotice query={query} />
      {header}
      <View />
    </Column>
  );
  return (
    <FlatList
      data={query.data?.items}
      renderItem={({ index }) => renderRow(index)}
      ListHeaderComponent={headerElement}
      ListEmptyComponent={query.data ? <EmptyState {...emptyState} /> : <QueryPlaceholder query={query} />}
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator aria-label={t('states.loading')} style={styles.footer} />
        ) : undefined
      }
      onEndReached={query.fetchNextPage}
      windowSize={3}
      initialNumToRender={12}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={use(ScreenLayoutContext)}
      refreshControl={<RefreshControl {...usePullToRefresh()} />}
    />
  );
}

/** A screen's virtualized list with all of its states. It pages as it scrolls, and is a table where one fits. */
export function ResponsiveList<Item extends { id: string }>(options: ListOptions<Item>): ReactElement {
  return <ContentList {...useListContent(options)} />;
}

const styles = StyleSheet.create({ footer: { marginTop: 12 } });

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DESKTOP_SCREEN_PADDING, DRAWER_WIDTH } from '../../constants/layout';
import type { PagedQueryState } from '../../hooks/useApiQuery';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { AppText } from '../basics/AppText';
import type { EmptyStateProps } from '../states/EmptyState';
import { RowFrame } from './RowFrame';
import { TableHeader, TableRow, type TableColumn } from './Table';

const MIN_AVERAGE_COLUMN_WIDTH = 120;

export interface ListOptions<Item> {
  query: PagedQueryState<{ items: Item[] }>;
  /** Scrolls with the list: a summary, a ListToolbar. */
  header?: ReactNode;
  /** The phone's form of an item: a ListRow or, with `hasCards`, a Card. */
  renderItem: (item: Item, onPress?: () => void) => ReactElement;
  hasCards?: boolean;
  /** Puts consecutive rows with the same title in one card, under that title. A table has no groups. */
  getGroupTitle?: (item: Item) => string;
  /** The desktop's form. */
  columns?: TableColumn<Item>[];
  onPressItem?: (item: Item) => void;
  emptyState: EmptyStateProps;
  /** True while a search or filter is set, which replaces `emptyState` with "No matches". */
  isFiltered?: boolean;
}

/** What a ContentList draws, whatever the type of the items. */
export interface ListContent extends Pick<ListOptions<{ id: string }>, 'query' | 'header' | 'emptyState'> {
  renderRow: (index: number) => ReactElement | null;
}

function useFitsTable(columnCount: number): boolean {
  const contentWidth = useWindowDimensions().width - DRAWER_WIDTH - 2 * DESKTOP_SCREEN_PADDING;
  return useIsDesktop() && columnCount > 0 && contentWidth >= columnCount * MIN_AVERAGE_COLUMN_WIDTH;
}

/** Lays the items out as a table where one fits, and otherwise as rows or cards. */
export function useListContent<Item extends { id: string }>(options: ListOptions<Item>): ListContent {
  const { query, header, renderItem, hasCards, columns = [], onPressItem, emptyState, isFiltered } = options;
  const { t } = useTranslation();
  const isTable = useFitsTable(columns.length);
  const items = query.data?.items ?? [];
  const noMatches = { icon: 'magnify', title: t('states.noMatches'), message: t('states.noMatchesMessage') } as const;

  function getGroupTitle(index: number): string | undefined {
    const item = items[index];
    return item && !isTable ? options.getGroupTitle?.(item) : undefined;
  }

  function renderRow(index: number): ReactElement | null {
    const item = items[index];
    if (!item) return null;
    const onPress = onPressItem && (() => onPressItem(item));
    if (hasCards && !isTable) return <View style={index > 0 && styles.spaced}>{renderItem(item, onPress)}</View>;

    const groupTitle = getGroupTitle(index);
    const isFirst = index === 0 || groupTitle !== getGroupTitle(index - 1);
    const isLast = index === items.length - 1 || groupTitle !== getGroupTitle(index + 1);
    return (
      <>
        {isFirst && groupTitle ? (
          <AppText
            role="heading"
            aria-level={2}
            variant="label"
            color="mutedText"
            style={[styles.groupTitle, index > 0 && styles.spaced]}
          >
            {groupTitle}
          </AppText>
        ) : null}
        <RowFrame isFirst={isFirst} isLast={isLast}>
          {isTable && index === 0 && <TableHeader columns={columns} />}
          {isTable ? <TableRow columns={columns} item={item} onPress={onPress} /> : renderItem(item, onPress)}
        </RowFrame>
      </>
    );
  }

  return { query, header, renderRow, emptyState: isFiltered ? noMatches : emptyState };
}

const styles = StyleSheet.create({ spaced: { marginTop: 12 }, groupTitle: { padding: 4, paddingBottom: 8 } });

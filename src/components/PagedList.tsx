import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { Stack } from './Layout';
import { GroupedItem } from './ListGroup';
import { SectionHeader } from './Section';
import { LoadingState } from './States';
import { spacing } from './theme';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** Consecutive items with the same title form a section. */
  getSectionTitle?: (item: Item) => string;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown when `items` is empty. */
  empty?: ReactNode;
  /** When false, items are spaced apart and draw their own cards. */
  isGrouped?: boolean;
  isLoadingMore?: boolean;
  hasFloatingButton?: boolean;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
}

export function PagedList<Item>({
  items,
  getKey,
  renderItem,
  getSectionTitle,
  header,
  footer,
  empty,
  isGrouped = true,
  isLoadingMore = false,
  hasFloatingButton = false,
  onRefresh,
  onEndReached,
}: PagedListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom =
    insets.bottom + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.xl);

  function renderCell({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const title = getSectionTitle?.(item);
    const isFirst = index === 0 || getSectionTitle?.(items[index - 1]) !== title;
    const isLast = index === items.length - 1 || getSectionTitle?.(items[index + 1]) !== title;
    return (
      <View style={(isLast || !isGrouped) && styles.spaced}>
        {isFirst && title ? <SectionHeader title={title} /> : null}
        {isGrouped ? (
          <GroupedItem isFirst={isFirst} isLast={isLast}>
            {renderItem(item)}
          </GroupedItem>
        ) : (
          renderItem(item)
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderCell}
      ListHeaderComponent={header ? <Stack style={styles.spaced}>{header}</Stack> : null}
      ListEmptyComponent={<View>{empty}</View>}
      ListFooterComponent={
        <Stack>
          {isLoadingMore && <LoadingState />}
          {footer}
        </Stack>
      }
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
      // The default keeps the visible rows in position, which hides a new row inserted at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.md,
        paddingBottom,
      }}
    />
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: spacing.md } });

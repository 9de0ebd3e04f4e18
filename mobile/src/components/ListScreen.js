import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Center, Column } from './layout';
import { ScreenFrame } from './ScreenFrame';
import { Spinner } from './Spinner';
import { UnsupportedItemsNotice } from './UpdateNotice';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useIsScrolled } from '../hooks/useScreenTitle';
import { useTabReselection } from '../hooks/useTabReselection';

// Scroll anchoring would hide rows that are inserted at the top.
const SCROLL_ANCHORING = { disabled: true };

const getItemId = (item) => item.id;

/**
 * A screen around a virtualized list. `listHeader`, `emptyView` and `listFooter` scroll with it.
 * `paginatedQuery` loads its next page near the end, and its unsupported items are reported above
 * the rows. Remaining props go to `FlashList`.
 */
export function ListScreen({
  ref,
  header,
  footer,
  listHeader,
  emptyView,
  listFooter,
  paginatedQuery,
  onRefresh,
  ...props
}) {
  const ownRef = useRef(null);
  const listRef = ref ?? ownRef;
  const isMotionReduced = useReducedMotion();
  const [isScrolled, handleScroll] = useIsScrolled();
  const refreshControl = useRefreshControl(onRefresh);
  const unsupportedItemCount = paginatedQuery?.unsupportedItemCount ?? 0;
  useTabReselection(() => listRef.current.scrollToTop({ animated: !isMotionReduced }));

  function loadNextPage() {
    if (paginatedQuery?.hasNextPage && !paginatedQuery.isFetchingNextPage)
      paginatedQuery.fetchNextPage();
  }

  return (
    <ScreenFrame header={header} footer={footer} isScrolled={isScrolled}>
      <FlashList
        ref={listRef}
        keyExtractor={getItemId}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        onScroll={handleScroll}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <Column gap="$card" paddingTop={header ? '$xs' : '$lg'} paddingBottom="$card">
            {listHeader}
            <UnsupportedItemsNotice count={unsupportedItemCount} />
          </Column>
        }
        ListEmptyComponent={unsupportedItemCount > 0 ? null : emptyView}
        ListFooterComponent={
          paginatedQuery?.isFetchingNextPage ? (
            <Center padding="$lg">
              <Spinner />
            </Center>
          ) : (
            <Column gap="$card" paddingTop="$card">
              {listFooter}
            </Column>
          )
        }
        {...props}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 20, paddingBottom: 16 } });

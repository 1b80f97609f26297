import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { ListCell } from './ListCell';

/** In a lower window, or with larger text, a pinned toolbar would leave no room for the rows. */
const MIN_HEIGHT_FOR_PINNED_TOOLBAR = 520;
/** Each keystroke renders the rows within this distance of the viewport as well. */
const DRAW_DISTANCE = 200;

export interface ListLayoutProps {
  /** The search field and filters. */
  toolbar?: ReactNode;
  /** Scrolls with the rows, and is hidden when there are none. */
  header?: ReactNode;
  emptyState?: ReactElement;
  /** Identifies the query and filters. The list returns to its start when it changes. */
  filterKey?: string;
  onScroll?: () => void;
}

type ContentListProps<Item> = ListLayoutProps &
  Pick<FlashListProps<Item>, 'renderItem' | 'keyExtractor' | 'getItemType'> & {
    data: readonly Item[];
    /** The row to start at. A negative index means the first row. */
    initialIndex?: number;
  };

export function ContentList<Item>({
  toolbar,
  header,
  emptyState,
  filterKey,
  initialIndex = 0,
  ...listProps
}: ContentListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const { height, fontScale } = useWindowDimensions();
  const isToolbarPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_TOOLBAR;
  const toolbarView = toolbar && <View style={styles.toolbar}>{toolbar}</View>;

  useLayoutEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filterKey]);

  return (
    <>
      {isToolbarPinned && <View style={styles.pinned}>{toolbarView}</View>}
      <FlashList
        ref={listRef}
        drawDistance={DRAW_DISTANCE}
        CellRendererComponent={ListCell}
        ListHeaderComponent={
          <>
            {!isToolbarPinned && toolbarView}
            {listProps.data.length > 0 && header}
          </>
        }
        ListEmptyComponent={emptyState}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        // Only the unmeasured rows above `initialIndex` need it. It would hide a new first row.
        maintainVisibleContentPosition={{ disabled: initialIndex <= 0 }}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: SPACING.lg },
  toolbar: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});

import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { ContentList, type ListLayoutProps } from './ContentList';
import { ListHeading } from './ListHeading';
import { flattenSections, type ListRow, type ListSection } from './listSections';

interface GroupedListProps<Item> extends ListLayoutProps {
  sections: readonly ListSection<Item>[];
  /** Every visible row renders again when this function changes. */
  renderItem: (item: Item, isSelected: boolean) => ReactNode;
  /** Called only for the visible headings. Defaults to the key itself. */
  formatHeading?: (headingKey: string) => string;
  /** The item whose detail is open in the other column. The list mounts with it in view. */
  selectedId?: string;
}

const ROW_COUNT_ABOVE_SELECTION = 2;

const getRowKey = ({ key }: ListRow<unknown>): string => key;
const getRowKind = ({ kind }: ListRow<unknown>): string => kind;

/** A virtualized list that draws each section as one card. */
export function GroupedList<Item extends { id: string }>({
  sections,
  renderItem,
  formatHeading = String,
  selectedId,
  filterKey,
  ...layoutProps
}: GroupedListProps<Item>): ReactNode {
  const styles = useStyles();
  const rows = useMemo(() => flattenSections(sections), [sections]);
  const [start, setStart] = useState(() => ({
    filterKey,
    index: rows.findIndex(({ key }) => key === selectedId) - ROW_COUNT_ABOVE_SELECTION,
  }));
  if (start.index > 0 && start.filterKey !== filterKey) setStart({ filterKey, index: 0 });

  const renderRow = useCallback<ListRenderItem<ListRow<Item>>>(
    ({ item: row }) => {
      if (row.kind === 'heading') return <ListHeading title={formatHeading(row.key)} />;
      const isSelected = row.key === selectedId;
      return (
        <View
          style={[
            styles.cell,
            row.isFirst && styles.firstCell,
            row.isLast && styles.lastCell,
            isSelected && styles.selectedCell,
          ]}
        >
          {renderItem(row.item, isSelected)}
        </View>
      );
    },
    [formatHeading, renderItem, selectedId, styles],
  );

  return (
    <ContentList
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowKind}
      filterKey={filterKey}
      initialIndex={start.index}
      {...layoutProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstCell: {
    marginTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopStartRadius: RADIUS.card,
    borderTopEndRadius: RADIUS.card,
  },
  lastCell: {
    marginBottom: SPACING.sm,
    borderBottomStartRadius: RADIUS.card,
    borderBottomEndRadius: RADIUS.card,
  },
  selectedCell: { backgroundColor: colors.accentContainer },
}));

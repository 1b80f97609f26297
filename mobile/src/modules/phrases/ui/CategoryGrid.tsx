import { CATEGORIES } from '@mafhoom/common/content/phrases';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Card } from '../../../components/layout/Card';
import { IconTile } from '../../../components/layout/IconTile';
import { AppText } from '../../../components/text/AppText';
import { useFormatters } from '../../../i18n/formatters';
import { SPACING } from '../../../theme/tokens';
import { getCategoryIcon } from '../logic/categoryIcons';

/** The share of the window's width that fits the longest word of a name at the default font size. */
const MIN_COLUMN_WIDTH = 106;
const MAX_COLUMN_COUNT = 3;

export const CategoryGrid = memo(function CategoryGrid({
  onSelect,
}: {
  onSelect: (categoryId: string) => void;
}): ReactNode {
  const { formatName } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));
  const columnPercentage = Math.floor(100 / Math.min(fittingColumnCount, MAX_COLUMN_COUNT));
  return (
    <View style={styles.grid}>
      {CATEGORIES.map((category) => (
        <Touchable
          key={category.id}
          label={formatName(category)}
          onPress={() => onSelect(category.id)}
          style={[styles.cell, { width: `${columnPercentage}%` }]}
        >
          <Card hasPadding={false} style={styles.tile}>
            <IconTile {...getCategoryIcon(category)} size={44} />
            <AppText size={14} weight={600} isCentered>
              {formatName(category)}
            </AppText>
          </Card>
        </Touchable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  cell: { flexGrow: 1, padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.lg,
  },
});

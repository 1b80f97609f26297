import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/layout/Card';
import { RowGroup } from '../../../components/layout/RowGroup';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { SPACING } from '../../../theme/tokens';

const MIN_GRID_WIDTH = 1000;

interface RowSectionProps extends PropsWithChildren {
  title: string;
  action?: ReactNode;
}

/** Rows in one card, or three cards across if each can be as wide as on a phone. */
export function RowSection({ title, action, children }: RowSectionProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isGrid = width / fontScale >= MIN_GRID_WIDTH;
  return (
    <View>
      <SectionHeader title={title} action={action} />
      {isGrid ? (
        <View style={styles.grid}>
          {Children.map(children, (row) => (
            <View style={styles.cell}>
              <Card hasPadding={false} style={styles.card}>
                {row}
              </Card>
            </View>
          ))}
        </View>
      ) : (
        <RowGroup>{children}</RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.sm },
  cell: { width: '33.33%', padding: SPACING.sm },
  card: { flexGrow: 1 },
});

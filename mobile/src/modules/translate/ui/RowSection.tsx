import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/layout/Card';
import { RowGroup } from '../../../components/layout/RowGroup';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { SPACING } from '../../../theme/tokens';
import { useIsTwoColumn } from '../../../theme/useIsTwoColumn';

interface RowSectionProps extends PropsWithChildren {
  title: string;
  action?: ReactNode;
}

/** Rows in one card on a phone, and three cards across on a tablet. */
export function RowSection({ title, action, children }: RowSectionProps): ReactNode {
  return (
    <View>
      <SectionHeader title={title} action={action} />
      {useIsTwoColumn() ? (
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

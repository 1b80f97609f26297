import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/layout/Card';
import { AppText } from '../../../components/text/AppText';
import { SPACING } from '../../../theme/tokens';

export function SummaryCard({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Card variant="tinted" style={styles.card}>
      <AppText role="heading" size={18} weight={700} color="onPrimaryContainer">
        {title}
      </AppText>
      <AppText color="onPrimaryContainer">{message}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.xl },
});

import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Card } from '../layout/Card';
import { IconTile } from '../layout/IconTile';
import { AppText } from '../text/AppText';

export function PromptCard({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactNode {
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon="help" tone="warning" />
        <View style={styles.labels}>
          <AppText role="heading" weight={600}>
            {title}
          </AppText>
          <AppText size={14} color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      <View style={styles.options}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.md },
  header: { flexDirection: 'row', gap: SPACING.md },
  labels: { flex: 1 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

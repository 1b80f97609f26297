import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { IconTile } from '../layout/IconTile';
import { AppText } from '../text/AppText';

/** A question about the language of a text. `children` are the buttons that answer it. */
export function LanguagePrompt({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactNode {
  useAnnouncement(title);
  return (
    <View style={styles.prompt}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.md },
  header: { flexDirection: 'row', gap: SPACING.md },
  labels: { flex: 1 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

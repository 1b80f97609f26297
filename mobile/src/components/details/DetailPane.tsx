import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';

/** The scrolling cards of one item, followed by the buttons in `actions`. */
export function DetailPane({
  actions,
  children,
}: PropsWithChildren<{ actions?: ReactNode }>): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
      {actions && <View style={styles.actions}>{actions}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

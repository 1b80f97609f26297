import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';

/** The scrolling cards of one item, above the buttons in `actions`, which stay visible. */
export function DetailPane({
  actions,
  children,
}: PropsWithChildren<{ actions?: ReactNode }>): ReactNode {
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {actions && <View style={styles.actions}>{actions}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  content: { gap: SPACING.md, padding: SPACING.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});

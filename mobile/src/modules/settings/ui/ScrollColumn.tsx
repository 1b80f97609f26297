import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../theme/tokens';

/** Focusable, so that a keyboard can scroll a page that has no controls. */
export function ScrollColumn({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
});

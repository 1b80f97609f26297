import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING, type Tone } from '../../theme/tokens';
import { Button, type ButtonAction } from '../controls/Button';
import { IconTile } from '../layout/IconTile';
import { AppText } from '../text/AppText';
import type { IconName } from '../text/Icon';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonAction;
}

/** Fills its parent, and scrolls when large text or the keyboard leaves too little room. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      <IconTile icon={icon} tone={tone} size={72} />
      <AppText role="heading" size={18} weight={600} isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxl,
  },
  title: { marginTop: SPACING.sm },
  message: { maxWidth: 360, marginBottom: SPACING.md },
});

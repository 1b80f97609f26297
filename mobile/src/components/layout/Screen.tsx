import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { FocusedStatusBar } from './FocusedStatusBar';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useSideInset } from './useSideInset';

/** A screen with a header, whose content stays clear of the keyboard and the display cutouts. */
export function Screen({
  children,
  ...headerProps
}: PropsWithChildren<ScreenHeaderProps>): ReactNode {
  const styles = useStyles();
  const sideInset = useSideInset();
  // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      <FocusedStatusBar />
      <ScreenHeader {...headerProps} />
      <View style={[styles.content, { marginHorizontal: sideInset }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));

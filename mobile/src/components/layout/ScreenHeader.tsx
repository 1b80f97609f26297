import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../text/AppText';
import { useSideInset } from './useSideInset';

export const HEADER_HEIGHT = 56;

export interface ScreenHeaderProps {
  title: string;
  /** Shows the back button. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({ title, onBack, actions }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insetStyle = { paddingTop: useSafeAreaInsets().top, paddingHorizontal: useSideInset() };
  return (
    <View style={[styles.header, insetStyle]}>
      <View style={[styles.row, onBack && styles.rowWithBackButton]}>
        {onBack && <IconButton label={t('common.back')} icon="chevron-back" onPress={onBack} />}
        <AppText
          role="heading"
          size={onBack ? 20 : 24}
          weight={700}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.navigationBarBackground,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    paddingStart: SPACING.xl,
    paddingEnd: SPACING.sm,
  },
  rowWithBackButton: { paddingStart: SPACING.xs },
  title: { flexGrow: 1, flexShrink: 1 },
}));

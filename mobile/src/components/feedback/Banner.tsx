import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, type Tone } from '../../theme/tokens';
import { Button, type ButtonAction } from '../controls/Button';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ icon, message, tone = 'warning', action, style }: BannerProps): ReactNode {
  const backgroundColor = useTheme().colors[`${tone}Container`];
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.banner, { backgroundColor }, style]}>
      <Icon name={icon} size={20} color={tone} />
      <AppText size={14} weight={600} color={tone} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button {...action} variant="surface" color={tone} isCompact style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1 },
  action: { maxWidth: '45%' },
});

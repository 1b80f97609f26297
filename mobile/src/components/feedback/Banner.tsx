import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, type Tone } from '../../theme/tokens';
import { Button, type ButtonAction } from '../controls/Button';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import { useAnnouncement } from './useAnnouncement';

/** The action wraps below the icon and message if it would leave them less than this width. */
const MIN_CONTENT_WIDTH = 150;

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ icon, message, tone = 'warning', action, style }: BannerProps): ReactNode {
  const backgroundColor = useTheme().colors[`${tone}Container`];
  const flexBasis = MIN_CONTENT_WIDTH * useWindowDimensions().fontScale;
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.banner, { backgroundColor }, style]}>
      <View style={[styles.content, { flexBasis }]}>
        <Icon name={icon} size={20} color={tone} />
        <AppText size={14} weight={600} color={tone} style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} variant="surface" color={tone} isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  message: { flex: 1 },
});

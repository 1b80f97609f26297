import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Touchable } from '../../../components/controls/Touchable';
import type { IconName } from '../../../components/text/Icon';
import { useInterfaceDirection } from '../../../i18n/InterfaceLanguageProvider';
import { usePlayHaptic, useSetting, useUpdateSettings } from '../../../state/storeHooks';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { DURATION_MS, RADIUS, SHADOW, SPACING } from '../../../theme/tokens';
import { IconLabel } from './IconLabel';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface ToggleRowProps {
  setting: 'autoSpeak' | 'haptics';
  icon: IconName;
}

/** The whole row is one switch. A native `Switch` inside it would be a second, nested control. */
export function ToggleRow({ setting, icon }: ToggleRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isEnabled = useSetting(setting);
  const updateSettings = useUpdateSettings();
  const playHaptic = usePlayHaptic();
  const label = t(`settings.${setting}`);
  const enabledOffset = useInterfaceDirection() === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isEnabled ? enabledOffset : 0, { duration: DURATION_MS.short }) },
    ],
  }));

  function toggleSetting(): void {
    updateSettings({ [setting]: !isEnabled });
    playHaptic('selection');
  }

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isEnabled}
      onPress={toggleSetting}
      style={styles.row}
    >
      <IconLabel icon={icon} title={label}>
        <View style={[styles.track, isEnabled && styles.enabledTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </IconLabel>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  enabledTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.thumb,
    boxShadow: SHADOW.card,
  },
}));

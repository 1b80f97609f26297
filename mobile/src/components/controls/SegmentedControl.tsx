import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePlayHaptic } from '../../state/storeHooks';
import { createThemedStyles } from '../../theme/ThemeContext';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../text/AppText';
import { Touchable } from './Touchable';

const TRACK_PADDING = SPACING.xs;

export interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  /** `language` is for a label that is not in the interface language. */
  options: readonly { value: Value; label: string; language?: string }[];
  value: Value;
  /** Not called for the option that is already selected. */
  onChange: (value: Value) => void;
}

/** The segments are equally wide, and wrap onto further rows when their labels do not fit one. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const playHaptic = usePlayHaptic();
  // The sum stays below 100%, where a rounding error would wrap the last segment.
  const minWidth = `${99 / options.length}%` as const;

  function selectValue(selectedValue: Value): void {
    if (selectedValue === value) return;
    playHaptic('selection');
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            accessibilityLanguage={option.language}
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, isSelected && styles.selected, { minWidth }]}
          >
            <AppText
              language={option.language}
              size={14}
              weight={600}
              color={isSelected ? 'onAccent' : 'textSecondary'}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceInset,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE - 2 * TRACK_PADDING,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control - TRACK_PADDING,
    backgroundColor: colors.surfaceInset,
  },
  selected: { backgroundColor: colors.accent },
}));

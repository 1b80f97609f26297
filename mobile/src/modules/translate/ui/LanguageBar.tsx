import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { Touchable } from '../../../components/controls/Touchable';
import { LanguagePicker } from '../../../components/languages/LanguagePicker';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { useFormatters } from '../../../i18n/formatters';
import { usePlayHaptic, useSetting } from '../../../state/storeHooks';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { DURATION_MS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import type { TranslateController } from '../logic/TranslateController';
import { getSwappedPair } from '../logic/translateState';

export function LanguageBar({ controller }: { controller: TranslateController }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const source = useSetting('lastSource');
  const target = useSetting('lastTarget');
  const canSwap = useStore(
    controller.store,
    (state) => getSwappedPair(state, { source, target }) !== null,
  );
  return (
    <View style={styles.bar}>
      <LanguageField
        title={t('languages.translateFrom')}
        code={source}
        hasDetectOption
        onSelect={(code) => controller.changePair({ source: code })}
      />
      <SwapButton isDisabled={!canSwap} onSwap={() => controller.swapLanguages()} />
      <LanguageField
        title={t('languages.translateTo')}
        code={target}
        onSelect={(code) => controller.changePair({ target: code })}
      />
    </View>
  );
}

interface LanguageFieldProps {
  title: string;
  code: string;
  hasDetectOption?: boolean;
  onSelect: (code: string) => void;
}

function LanguageField({ title, code, hasDetectOption, onSelect }: LanguageFieldProps): ReactNode {
  const styles = useStyles();
  const name = useFormatters().formatLanguage(code);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Touchable
        label={`${title}: ${name}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.field}
      >
        <AppText weight={600} maxFontSizeMultiplier={1.3} style={styles.name}>
          {name}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <LanguagePicker
        isOpen={isPickerOpen}
        title={title}
        selectedCode={code}
        hasDetectOption={hasDetectOption}
        onSelect={onSelect}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

function SwapButton({
  isDisabled,
  onSwap,
}: {
  isDisabled: boolean;
  onSwap: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const playHaptic = usePlayHaptic();
  const swapCount = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: withTiming(`${swapCount.get() * 180}deg`, { duration: DURATION_MS.long }) },
    ],
  }));

  function swapLanguages(): void {
    playHaptic('impact');
    swapCount.set(swapCount.get() + 1);
    onSwap();
  }

  return (
    <Touchable
      label={t('translate.swap')}
      isDisabled={isDisabled}
      onPress={swapLanguages}
      style={styles.swapButton}
    >
      <Animated.View style={rotationStyle}>
        <Icon name="swap-horizontal-outline" size={22} color="primary" />
      </Animated.View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: SPACING.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  name: { flex: 1 },
  swapButton: {
    width: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.tonalButton,
  },
}));

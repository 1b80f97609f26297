import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Slider } from '../../../components/controls/Slider';
import { SpeakButton } from '../../../components/translation/SpeakButton';
import { useInterfaceLanguage } from '../../../i18n/InterfaceLanguageProvider';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '../../../state/settings';
import { usePlayHaptic, useSetting, useUpdateSettings } from '../../../state/storeHooks';
import { SPACING } from '../../../theme/tokens';
import { IconLabel } from './IconLabel';

const STEP_PERCENT = 10;

export function SpeechRateRow(): ReactNode {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const speechRate = useSetting('speechRate');
  const updateSettings = useUpdateSettings();
  const playHaptic = usePlayHaptic();
  const percent = Math.round(speechRate * 100);

  function changeRate(selectedPercent: number): void {
    playHaptic('selection');
    updateSettings({ speechRate: selectedPercent / 100 });
  }

  return (
    <View style={styles.row}>
      <IconLabel
        icon="speedometer-outline"
        title={t('settings.speechRate')}
        subtitle={`${speechRate.toFixed(1)}×`}
      >
        <SpeakButton
          text={t('settings.sample')}
          language={language}
          label={t('settings.playSample')}
          variant="tonal"
        />
      </IconLabel>
      <Slider
        label={t('settings.speechRate')}
        value={percent}
        valueText={t('settings.speechRateValue', { percent })}
        minValue={MIN_SPEECH_RATE * 100}
        maxValue={MAX_SPEECH_RATE * 100}
        step={STEP_PERCENT}
        onChange={changeRate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});

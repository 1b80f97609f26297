import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { Slider } from '../../../components/controls/Slider';
import { Card } from '../../../components/layout/Card';
import { AppText } from '../../../components/text/AppText';
import { SpeakButton } from '../../../components/translation/SpeakButton';
import type { LocalizedText } from '../../../state/sessionStore';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { FONT_SIZE_STEP, MAX_FONT_SIZE, MIN_FONT_SIZE } from '../logic/fitFontSize';

interface ControlBarProps extends LocalizedText {
  fontSize: number;
  isFlipped: boolean;
  onChangeFontSize: (fontSize: number) => void;
  onFlip: () => void;
}

export function ControlBar({
  text,
  language,
  fontSize,
  isFlipped,
  onChangeFontSize,
  onFlip,
}: ControlBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card hasPadding={false} style={styles.bar}>
      <AppText aria-hidden allowFontScaling={false} size={14} weight={500}>
        {t('largeText.sampleLetter')}
      </AppText>
      <Slider
        label={t('largeText.fontSize')}
        value={fontSize}
        valueText={t('largeText.fontSizeValue', { size: fontSize })}
        minValue={MIN_FONT_SIZE}
        maxValue={MAX_FONT_SIZE}
        step={FONT_SIZE_STEP}
        onChange={onChangeFontSize}
        style={styles.slider}
      />
      <AppText aria-hidden allowFontScaling={false} size={24} weight={500}>
        {t('largeText.sampleLetter')}
      </AppText>
      <SpeakButton text={text} language={language} variant="neutral" />
      <IconButton
        label={isFlipped ? t('largeText.flipBack') : t('largeText.flip')}
        icon="sync-outline"
        variant={isFlipped ? 'filled' : 'neutral'}
        onPress={onFlip}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: 520,
    padding: SPACING.sm,
    paddingStart: SPACING.xl,
    borderRadius: RADIUS.pill,
  },
  slider: { flex: 1 },
});

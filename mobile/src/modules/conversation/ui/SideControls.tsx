import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { MicButton } from '../../../components/speech/MicButton';
import { AppText } from '../../../components/text/AppText';
import { useFormatters } from '../../../i18n/formatters';
import { findSupportFailure, getMicPhase } from '../../../state/recognition/recognitionState';
import { useRecognition } from '../../../state/recognition/useRecognition';
import { SPACING } from '../../../theme/tokens';
import { SideLanguageButton } from './SideLanguageButton';
import { SIDE_COLORS, type SideProps } from './sideProps';

const MAX_MIC_SIZE = 72;
const MIC_WIDTH_FRACTION = 0.19;

export function SideControls(sideProps: SideProps): ReactNode {
  const { controller, side, language } = sideProps;
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const micSize = Math.min(
    MAX_MIC_SIZE,
    Math.round(useWindowDimensions().width * MIC_WIDTH_FRACTION),
  );
  const isSupported = useRecognition(({ support }) => !findSupportFailure(support, language));
  return (
    <View style={styles.row}>
      <View style={styles.start}>
        <SideLanguageButton {...sideProps} />
      </View>
      <MicButton
        micId={side}
        label={t('conversation.speak', { language: formatLanguage(language) })}
        language={language}
        variant={side === 'A' ? 'filled' : 'accent'}
        size={micSize}
        disabledReason={isSupported ? undefined : t('conversation.noRecognition')}
        isRotated={side === 'B'}
        onStart={() => controller.startTurn(side)}
      />
      <View style={styles.end}>
        <SideStatus {...sideProps} />
      </View>
    </View>
  );
}

function SideStatus({ controller, side }: SideProps): ReactNode {
  const { t } = useTranslation();
  const phase = useRecognition((state) => getMicPhase(state, side));
  const isSpeaking = useStore(controller.store, ({ playback }) => playback !== null);
  const isTranslating = useStore(controller.store, ({ turns }) =>
    turns.some(({ status }) => status.kind === 'translating'),
  );

  function getStatusText(): string | null {
    if (phase === 'listening') return t('conversation.listening');
    if (isSpeaking) return t('conversation.speaking');
    return isTranslating || phase === 'finishing' ? t('result.translating') : null;
  }

  const statusText = getStatusText();
  return (
    statusText && (
      <AppText
        size={14}
        weight={500}
        color={SIDE_COLORS[side].onContainer}
        maxFontSizeMultiplier={1.2}
      >
        {statusText}
      </AppText>
    )
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  start: { flex: 1, alignItems: 'flex-start' },
  end: { flex: 1, alignItems: 'flex-end' },
});

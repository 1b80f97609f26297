import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMicPhase, type MicId } from '../../state/recognition/recognitionState';
import { useRecognition } from '../../state/recognition/useRecognition';
import { useIsOnline } from '../../state/storeHooks';
import { useTheme } from '../../theme/ThemeContext';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { BUTTON_VARIANTS } from '../controls/buttonVariants';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../text/Icon';
import { MicPulse } from './MicPulse';
import { RemoteRecognitionSheet } from './RemoteRecognitionSheet';
import { useMicLifecycle } from './useMicLifecycle';
import { useMicPress } from './useMicPress';

const MIC_VARIANTS = {
  filled: BUTTON_VARIANTS.filled,
  tonal: BUTTON_VARIANTS.tonal,
  accent: { background: 'accent', foreground: 'onAccent' },
  recording: { background: 'danger', foreground: 'onDanger' },
} as const;

/** A thumb drifts during a long sentence. */
const HOLD_RETENTION_OFFSET = 120;

interface MicButtonProps {
  micId: MicId;
  label: string;
  language: string;
  variant: 'filled' | 'tonal' | 'accent';
  size?: number;
  /** Disables the button as being offline does, except for stopping a recording in progress. */
  disabledReason?: string;
  /** Shows the consent prompt upright for the person opposite. */
  isRotated?: boolean;
  /** Must call `recognition.startListening` with `micId`. */
  onStart: () => void;
}

export function MicButton({
  micId,
  label,
  language,
  variant,
  size = TOUCH_TARGET_SIZE,
  disabledReason,
  isRotated,
  onStart,
}: MicButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const phase = useRecognition((state) => getMicPhase(state, micId));
  const isAnyMicActive = useRecognition((state) => state.phase !== 'idle');
  const { pressHandlers, isPressPending } = useMicPress(micId, onStart);
  const disabledHint = useIsOnline() ? disabledReason : t('microphone.offline');
  const isListening = phase === 'listening';
  const { background, foreground } = MIC_VARIANTS[isListening ? 'recording' : variant];

  useMicLifecycle();

  return (
    <View>
      {isListening && <MicPulse />}
      <Touchable
        label={isListening ? t('microphone.stop') : label}
        accessibilityHint={disabledHint}
        aria-busy={phase === 'finishing'}
        isDisabled={phase === 'idle' && (isAnyMicActive || disabledHint !== undefined)}
        pressRetentionOffset={HOLD_RETENTION_OFFSET}
        cancelable={false}
        style={[styles.button, { width: size, height: size, backgroundColor: colors[background] }]}
        {...pressHandlers}
      >
        <Icon name={isListening ? 'stop' : 'mic'} size={size * 0.46} color={foreground} />
      </Touchable>
      {/* A sheet that opens under the finger could receive the end of the same tap. */}
      <RemoteRecognitionSheet
        isOpen={phase === 'requesting-consent' && !isPressPending}
        language={language}
        isRotated={isRotated}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});

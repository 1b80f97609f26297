import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../../components/feedback/Banner';
import type { IconName } from '../../../components/text/Icon';
import { TranslationFailure } from '../../../components/translation/TranslationFailure';
import { useInterfaceLanguage } from '../../../i18n/InterfaceLanguageProvider';
import { hasVoice } from '../../../state/speechStore';
import { useIsOnline, useSpeech } from '../../../state/storeHooks';
import { orderTurnTexts, type ConversationTurn } from '../logic/conversationTurn';
import { Bubble } from './Bubble';
import type { SideProps } from './sideProps';

interface TurnBubbleProps extends SideProps {
  turn: ConversationTurn;
  isLatest: boolean;
}

export const TurnBubble = memo(function TurnBubble(props: TurnBubbleProps): ReactNode {
  return props.turn.status.kind === 'translated' ? (
    <TranslatedTurn {...props} />
  ) : (
    <UntranslatedTurn {...props} />
  );
});

function TranslatedTurn({
  controller,
  side,
  language,
  turn,
  isLatest,
}: TurnBubbleProps): ReactNode {
  const { t } = useTranslation();
  const canSpeak = useSpeech((state) => hasVoice(state, turn.targetLang));
  const isSpeaking = useStore(controller.store, ({ playback }) => playback?.turnId === turn.id);
  const [mainText, secondaryText] = orderTurnTexts(turn, { side, language });

  function getIcon(): IconName | undefined {
    if (isSpeaking) return 'stop-circle';
    if (!isLatest) return undefined;
    return canSpeak ? 'volume-medium-outline' : 'volume-mute-outline';
  }

  return (
    <Bubble
      side={side}
      speaker={turn.side}
      mainText={mainText}
      secondaryText={secondaryText}
      icon={getIcon()}
      isEmphasized={isLatest && turn.side !== side}
      buttonProps={{
        label: mainText.text,
        accessibilityLanguage: mainText.language,
        accessibilityHint: t(isSpeaking ? 'result.stopSpeaking' : 'conversation.replayHint'),
        // Without a voice it stays pressable, in order to show how to install one.
        accessibilityState: { disabled: !canSpeak },
        onPress: () =>
          isSpeaking ? controller.stopSpeech() : void controller.speakTurn(turn, side),
      }}
    />
  );
}

function UntranslatedTurn({ controller, side, turn }: TurnBubbleProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { kind } = turn.status;
  const transcript = { text: turn.spokenText, language: turn.spokenLang };
  const progressText = { text: t('result.translating'), language: useInterfaceLanguage() };
  const isAwaited = kind === 'translating' && turn.side !== side;
  const translateTurn = (): void => void controller.translateTurn(turn);
  return (
    <>
      <Bubble
        side={side}
        speaker={turn.side}
        mainText={isAwaited ? progressText : transcript}
        secondaryText={isAwaited ? transcript : null}
      />
      {isOnline && kind === 'failed' && <TranslationFailure onRetry={translateTurn} />}
      {isOnline && kind === 'interrupted' && turn.side === side && (
        <Banner
          icon="pause-circle-outline"
          message={t('conversation.interruptedTurn')}
          action={{ label: t('conversation.translateTurn'), onPress: translateTurn }}
        />
      )}
    </>
  );
}

import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInterfaceLanguage } from '../../../i18n/InterfaceLanguageProvider';
import { useRecognition } from '../../../state/recognition/useRecognition';
import { useSetting } from '../../../state/storeHooks';
import type { Side } from '../logic/conversationTurn';
import { Bubble } from './Bubble';

/** What `speaker` has said so far, as the half of `side` shows it. */
export function LiveTranscript({ side, speaker }: { side: Side; speaker: Side }): ReactNode {
  const { t } = useTranslation();
  // Deferred like the list of turns, so that the text stays until its turn replaces it.
  const text = useDeferredValue(useRecognition((state) => state.transcript));
  const language = useSetting('conversationLanguages')[speaker];
  const transcript = text === '' ? null : { text, language };
  const isOwn = side === speaker;
  const prompt = {
    text: t(isOwn ? 'microphone.speakNow' : 'conversation.otherIsSpeaking'),
    language: useInterfaceLanguage(),
  };
  return (
    <Bubble
      side={side}
      speaker={speaker}
      mainText={isOwn ? (transcript ?? prompt) : prompt}
      secondaryText={isOwn ? null : transcript}
      icon="ellipsis-horizontal"
    />
  );
}

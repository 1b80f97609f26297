import { AUTO_DETECT } from '@mafhoom/common/api';
import { getPartnerLanguage, isArabicOrEnglish } from '@mafhoom/common/languages';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextSkeleton } from '../../../components/feedback/TextSkeleton';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { Divider } from '../../../components/layout/Divider';
import { CopyButton } from '../../../components/translation/CopyButton';
import { TranslationFailure } from '../../../components/translation/TranslationFailure';
import { useTranslationRequest } from '../../../components/translation/useTranslationRequest';
import type { PageBlock } from '../../../services/TextRecognitionService';
import { useSetting, useStores } from '../../../state/storeHooks';
import { SPACING } from '../../../theme/tokens';
import { createPhotoResult } from '../logic/photoResult';
import { isWrittenInScriptOf } from '../logic/isWrittenInScriptOf';
import { PhotoResultView } from './PhotoResultView';
import { SourceText } from './SourceText';

interface SentenceTranslationProps {
  block: PageBlock;
  /** Answers an uncertain detection if the sentence is in its script. */
  fallbackSource: string | null;
  onPickSource: (source: string) => void;
}

/** Translates `block` on mount, and saves the result to the history. */
export function SentenceTranslation({
  block,
  fallbackSource,
  onPickSource,
}: SentenceTranslationProps): ReactNode {
  const { t } = useTranslation();
  const { history } = useStores();
  const { text } = block;
  const preferredTarget = useSetting('cameraTarget');
  const [source, setSource] = useState(block.lang ?? AUTO_DETECT);
  const shouldSwitchTarget = source === preferredTarget && isArabicOrEnglish(source);
  const target = shouldSwitchTarget ? getPartnerLanguage(source) : preferredTarget;
  const request = useTranslationRequest({ text, source, target }, { canSwitchTarget: true });
  const response = request.kind === 'translated' ? request.result : null;
  const result = useMemo(
    () => response && createPhotoResult({ text, source }, response),
    [response, source, text],
  );

  if (response?.isSourceUncertain && fallbackSource && isWrittenInScriptOf(text, fallbackSource)) {
    setSource(fallbackSource);
  }

  useAnnouncement(response && !response.isSourceUncertain ? response.text : null);
  useEffect(() => {
    if (result?.kind === 'translated') history.getState().saveTranslation(result.translation);
  }, [history, result]);

  function pickSource(code: string): void {
    setSource(code);
    onPickSource(code);
  }

  return (
    <>
      <View style={styles.source}>
        <View style={styles.sourceText}>
          <SourceText text={text} language={block.lang} />
        </View>
        <CopyButton label={t('camera.copySentence')} text={text} />
      </View>
      {!response?.isSourceUncertain && <Divider />}
      {request.kind === 'translating' && <TextSkeleton label={t('result.translating')} />}
      {request.kind === 'failed' && (
        <View style={styles.failure}>
          <TranslationFailure onRetry={request.retry} />
        </View>
      )}
      {result && <PhotoResultView result={result} onPickSource={pickSource} />}
    </>
  );
}

const styles = StyleSheet.create({
  source: { flexDirection: 'row', alignItems: 'flex-start', marginEnd: -SPACING.md },
  sourceText: { flex: 1, alignSelf: 'center' },
  failure: { paddingTop: SPACING.md },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextSkeleton } from '../feedback/TextSkeleton';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Divider } from '../layout/Divider';
import { AppText } from '../text/AppText';
import { TranslationFailure } from './TranslationFailure';
import { useTranslationRequest } from './useTranslationRequest';
import { useFormatters } from '../../i18n/formatters';
import { getSourceLanguage, type Translation } from '../../state/historyEntry';

export function BackTranslation({ translation }: { translation: Translation }): ReactNode {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const language = getSourceLanguage(translation);
  const request = useTranslationRequest({
    text: translation.resultText,
    source: translation.targetLang,
    target: language,
  });
  useAnnouncement(request.kind === 'translated' ? request.result.text : null);
  return (
    <>
      <Divider />
      <AppText size={14} weight={600} color="primary">
        {t('translate.backInto', { language: formatLanguage(language) })}
      </AppText>
      {request.kind === 'translating' && <TextSkeleton label={t('result.translating')} />}
      {request.kind === 'failed' && <TranslationFailure onRetry={request.retry} />}
      {request.kind === 'translated' && (
        <AppText language={language} size={18} color="onPrimaryContainer" selectable>
          {request.result.text}
        </AppText>
      )}
    </>
  );
}

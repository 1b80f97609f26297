import { AUTO_DETECT } from '@mafhoom/common/api';
import type { LanguagePair } from '@mafhoom/common/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { LanguagePrompt } from '../../../components/translation/LanguagePrompt';
import { useFormatters } from '../../../i18n/formatters';

interface ScriptMismatchPromptProps {
  source: string;
  suggestedPair: LanguagePair;
  onAccept: (pair: LanguagePair) => void;
}

export function ScriptMismatchPrompt({
  source,
  suggestedPair,
  onAccept,
}: ScriptMismatchPromptProps): ReactNode {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const label =
    suggestedPair.source === AUTO_DETECT
      ? t('translate.mismatchDetect')
      : t('translate.mismatchReverse', {
          source: formatLanguage(suggestedPair.source),
          target: formatLanguage(suggestedPair.target),
        });
  return (
    <LanguagePrompt
      title={t('translate.mismatchTitle', { language: formatLanguage(source) })}
      message={t('translate.mismatchMessage')}
    >
      <Button label={label} onPress={() => onAccept(suggestedPair)} />
    </LanguagePrompt>
  );
}

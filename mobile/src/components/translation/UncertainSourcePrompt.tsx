import { isLanguageCode } from '@mafhoom/common/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/formatters';
import { Button } from '../controls/Button';
import { LanguagePrompt } from './LanguagePrompt';

interface UncertainSourcePromptProps {
  bestGuess: string;
  isCompact?: boolean;
  onSelect: (code: string) => void;
  onShowAll: () => void;
}

export function UncertainSourcePrompt({
  bestGuess,
  isCompact,
  onSelect,
  onShowAll,
}: UncertainSourcePromptProps): ReactNode {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const codes = [...new Set([bestGuess, 'ar', 'en'])].filter(isLanguageCode);
  return (
    <LanguagePrompt title={t('translate.uncertainTitle')} message={t('translate.uncertainMessage')}>
      {codes.map((code) => (
        <Button
          key={code}
          label={formatLanguage(code)}
          variant={code === bestGuess ? 'filled' : 'tonal'}
          isCompact={isCompact}
          onPress={() => onSelect(code)}
        />
      ))}
      <Button
        label={t('languages.all')}
        variant="neutral"
        isCompact={isCompact}
        onPress={onShowAll}
      />
    </LanguagePrompt>
  );
}

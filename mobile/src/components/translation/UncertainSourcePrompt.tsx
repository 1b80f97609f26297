import { isLanguageCode } from '@mafhoom/common/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/formatters';
import { Button } from '../controls/Button';
import { PromptCard } from './PromptCard';

interface UncertainSourcePromptProps {
  bestGuess: string;
  onSelect: (code: string) => void;
  onShowAll: () => void;
}

export function UncertainSourcePrompt({
  bestGuess,
  onSelect,
  onShowAll,
}: UncertainSourcePromptProps): ReactNode {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const codes = [...new Set([bestGuess, 'ar', 'en'])].filter(isLanguageCode);
  return (
    <PromptCard title={t('translate.uncertainTitle')} message={t('translate.uncertainMessage')}>
      {codes.map((code) => (
        <Button
          key={code}
          label={formatLanguage(code)}
          variant={code === bestGuess ? 'filled' : 'tonal'}
          onPress={() => onSelect(code)}
        />
      ))}
      <Button label={t('languages.all')} variant="neutral" onPress={onShowAll} />
    </PromptCard>
  );
}

import { AUTO_DETECT } from '@mafhoom/common/api';
import { isLanguageCode } from '@mafhoom/common/languages';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { Card } from '../../../components/layout/Card';
import { IconTile } from '../../../components/layout/IconTile';
import { AppText } from '../../../components/text/AppText';
import { useFormatters } from '../../../i18n/formatters';
import { SPACING } from '../../../theme/tokens';
import type { LanguagePair } from '../logic/translateState';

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
    <PromptCard
      title={t('translate.mismatchTitle', { language: formatLanguage(source) })}
      message={t('translate.mismatchMessage')}
    >
      <Button label={label} onPress={() => onAccept(suggestedPair)} />
    </PromptCard>
  );
}

function PromptCard({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactNode {
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon="help" tone="warning" />
        <View style={styles.labels}>
          <AppText role="heading" weight={600}>
            {title}
          </AppText>
          <AppText size={14} color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      <View style={styles.options}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.md },
  header: { flexDirection: 'row', gap: SPACING.md },
  labels: { flex: 1 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

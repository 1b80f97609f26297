import type { Phrase } from '@mafhoom/common/content/types';
import { getPartnerLanguage } from '@mafhoom/common/languages';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { useInterfaceLanguage } from '../../i18n/InterfaceLanguageProvider';
import { createThemedStyles } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Card } from '../layout/Card';
import { AppText } from '../text/AppText';
import { CopyButton } from '../translation/CopyButton';
import { LargeTextButton } from '../translation/LargeTextButton';
import { SpeakButton } from '../translation/SpeakButton';
import { StarButton } from '../translation/StarButton';

interface PhraseCardProps {
  phrase: Phrase;
  /** Marks and announces the phrase that a link opened. */
  isHighlighted?: boolean;
}

/** The phrase in the interface language, above its larger translation. */
export const PhraseCard = memo(function PhraseCard({
  phrase,
  isHighlighted = false,
}: PhraseCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const styles = useStyles();
  const sourceLanguage = useInterfaceLanguage();
  const resultLanguage = getPartnerLanguage(sourceLanguage);
  const source = { text: phrase[sourceLanguage], language: sourceLanguage };
  const result = { text: phrase[resultLanguage], language: resultLanguage };
  const getSpeakLabel = (language: string): string =>
    t('phrases.speakIn', { language: formatLanguage(language) });
  useAnnouncement(isHighlighted ? source.text : null);

  return (
    <Card style={[styles.card, isHighlighted && styles.highlighted]}>
      <View style={styles.sourceRow}>
        <SpeakButton {...source} label={getSpeakLabel(sourceLanguage)} variant="subtle" />
        <AppText color="textSecondary" style={styles.sourceText}>
          {source.text}
        </AppText>
      </View>
      <AppText language={resultLanguage} size={22} weight={500}>
        {result.text}
      </AppText>
      {resultLanguage === 'ar' && (
        <AppText size={14} color="textSecondary" style={styles.pronunciation}>
          {phrase.pronunciation}
        </AppText>
      )}
      <View style={styles.actions}>
        <SpeakButton {...result} label={getSpeakLabel(resultLanguage)} variant="tonal" />
        <View style={styles.spacer} />
        <LargeTextButton {...result} />
        <CopyButton text={result.text} />
        <StarButton kind="phrase" refId={phrase.id} outlineColor="primary" />
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  highlighted: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  sourceRow: { flexDirection: 'row', alignItems: 'center', marginStart: -SPACING.md },
  sourceText: { flex: 1, paddingVertical: SPACING.sm },
  // It stands under the Arabic text that it spells.
  pronunciation: { textAlign: 'right' },
  actions: { flexDirection: 'row', marginTop: SPACING.sm, marginEnd: -SPACING.md },
  spacer: { flex: 1 },
}));

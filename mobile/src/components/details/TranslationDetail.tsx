import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { getSourceLanguage, type HistoryEntry } from '../../state/historyEntry';
import { SPACING } from '../../theme/tokens';
import { getContentFontSize } from '../../theme/typography';
import { Button } from '../controls/Button';
import { Card } from '../layout/Card';
import { AppText } from '../text/AppText';
import { ResultActions } from '../translation/ResultActions';
import { useReopenEntry } from '../translation/useReopenEntry';
import { DetailPane } from './DetailPane';

interface TranslationDetailProps {
  entry: HistoryEntry;
  /** Shows the delete button. */
  onDelete?: (entry: HistoryEntry) => void;
}

export const TranslationDetail = memo(function TranslationDetail({
  entry,
  onDelete,
}: TranslationDetailProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatLanguage, formatTime } = useFormatters();
  const reopenEntry = useReopenEntry();
  const { sourceText, resultText, targetLang, createdAt } = entry;
  const sourceLanguage = getSourceLanguage(entry);

  const actions = (
    <>
      <Button
        label={t('lists.openInTranslate')}
        icon="language-outline"
        onPress={() => reopenEntry(entry)}
      />
      {onDelete && (
        <Button
          label={t('history.delete')}
          icon="trash-outline"
          variant="destructive"
          onPress={() => onDelete(entry)}
        />
      )}
    </>
  );

  return (
    <DetailPane key={entry.id} actions={actions}>
      <Card style={styles.card}>
        <View style={styles.captions}>
          <AppText size={14} weight={600} color="textSecondary">
            {formatLanguage(sourceLanguage)}
          </AppText>
          <AppText size={14} color="textSecondary">
            {`${formatDay(createdAt)} · ${formatTime(createdAt)}`}
          </AppText>
        </View>
        <AppText language={sourceLanguage} size={getContentFontSize(sourceText)} selectable>
          {sourceText}
        </AppText>
      </Card>
      <Card variant="tinted" style={styles.card}>
        <AppText size={14} weight={600} color="primary">
          {formatLanguage(targetLang)}
        </AppText>
        <AppText
          language={targetLang}
          size={getContentFontSize(resultText)}
          weight={500}
          color="onPrimaryContainer"
          selectable
        >
          {resultText}
        </AppText>
        <ResultActions translation={entry} canStar={false} />
      </Card>
    </DetailPane>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});

import { truncateText } from '@mafhoom/common/text/truncateText';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { getSourceLanguage, type HistoryEntry } from '../../state/historyEntry';
import { SPACING } from '../../theme/tokens';
import { getContentFontSize } from '../../theme/typography';
import { Button } from '../controls/Button';
import { Card } from '../layout/Card';
import { AppText } from '../text/AppText';
import { ResultBody } from '../translation/ResultBody';
import { useReopenEntry } from '../translation/useReopenEntry';
import { DetailPane } from './DetailPane';

/** A longer source text is collapsed, so that the result is visible without scrolling. */
const MAX_COLLAPSED_LENGTH = 400;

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
  const { formatLanguage } = useFormatters();
  const reopenEntry = useReopenEntry();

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
      <SourceCard entry={entry} />
      <Card variant="tinted" style={styles.card}>
        <AppText size={14} weight={600} color="primary">
          {formatLanguage(entry.targetLang)}
        </AppText>
        <ResultBody translation={entry} entryId={entry.id} isUnchanged={false} />
      </Card>
    </DetailPane>
  );
});

function SourceCard({ entry }: { entry: HistoryEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatLanguage, formatTime } = useFormatters();
  const { sourceText, createdAt } = entry;
  const language = getSourceLanguage(entry);
  const [isCollapsed, setIsCollapsed] = useState(sourceText.length > MAX_COLLAPSED_LENGTH);
  return (
    <Card style={styles.card}>
      <View style={styles.captions}>
        <AppText size={14} weight={600} color="textSecondary">
          {formatLanguage(language)}
        </AppText>
        <AppText size={14} color="textSecondary">
          {`${formatDay(createdAt)} · ${formatTime(createdAt)}`}
        </AppText>
      </View>
      <AppText language={language} size={getContentFontSize(sourceText)} selectable>
        {isCollapsed ? `${truncateText(sourceText, MAX_COLLAPSED_LENGTH)}…` : sourceText}
      </AppText>
      {isCollapsed && (
        <Button
          label={t('lists.showFullText')}
          icon="chevron-down"
          variant="plain"
          isCompact
          onPress={() => setIsCollapsed(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});

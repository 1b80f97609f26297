import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/text/Icon';
import { HistoryEntryRow } from '../../../components/translation/ContentRows';
import { useReopenEntry } from '../../../components/translation/useReopenEntry';
import { useFormatters } from '../../../i18n/formatters';
import {
  getSourceLanguage,
  type HistoryEntry,
  type TranslationOrigin,
} from '../../../state/historyEntry';
import { SwipeToDelete } from './SwipeToDelete';

const ORIGIN_ICONS: Record<TranslationOrigin, IconName> = {
  text: 'text-outline',
  voice: 'mic-outline',
  image: 'camera-outline',
  conversation: 'chatbubbles-outline',
};

interface HistoryRowProps {
  entry: HistoryEntry;
  timeLabel: string;
  isSelected: boolean;
  isSwiped: boolean;
  onSwipe: (entryId: string | null) => void;
  /** Without it, a press reopens the entry in Translate. */
  onSelect?: (entryId: string) => void;
  onDelete: (entry: HistoryEntry) => void;
}

export const HistoryRow = memo(function HistoryRow({
  entry,
  timeLabel,
  isSelected,
  isSwiped,
  onSwipe,
  onSelect,
  onDelete,
}: HistoryRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatPair } = useFormatters();
  const reopenEntry = useReopenEntry();

  function openEntry(): void {
    // Releasing a mouse at the end of a swipe also counts as a press.
    if (isSwiped) return;
    if (onSelect) onSelect(entry.id);
    else reopenEntry(entry);
  }

  function deleteEntry(): void {
    onSwipe(null);
    onDelete(entry);
  }

  return (
    <SwipeToDelete
      itemId={entry.id}
      isOpen={isSwiped}
      onOpenChange={(isOpen) => onSwipe(isOpen ? entry.id : null)}
      onDelete={deleteEntry}
    >
      <HistoryEntryRow
        entry={entry}
        caption={`${formatPair(getSourceLanguage(entry), entry.targetLang)} · ${timeLabel}`}
        captionIcon={ORIGIN_ICONS[entry.origin]}
        accessibilityState={{ selected: isSelected }}
        accessibilityActions={[{ name: 'delete', label: t('history.delete') }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') deleteEntry();
        }}
        onPress={openEntry}
      />
    </SwipeToDelete>
  );
});

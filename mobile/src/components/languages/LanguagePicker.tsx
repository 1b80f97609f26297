import { AUTO_DETECT } from '@mafhoom/common/api';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { usePlayHaptic, useSetting, useStores } from '../../state/storeHooks';
import { SPACING } from '../../theme/tokens';
import { SearchField } from '../controls/SearchField';
import { NoSearchResults } from '../feedback/NoSearchResults';
import { BottomSheet } from '../overlays/BottomSheet';
import { AppText } from '../text/AppText';
import { LanguageOption } from './LanguageOption';
import { buildLanguageRows, type LanguageListRow } from './languageRows';

interface LanguagePickerProps {
  isOpen: boolean;
  title: string;
  selectedCode: string;
  hasDetectOption?: boolean;
  /** For the person opposite. It has no search field, because the keyboard does not rotate. */
  isRotated?: boolean;
  /** Greys out each language for which it returns a reason. */
  getDisabledReason?: (code: string) => string | undefined;
  onSelect: (code: string) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

export function LanguagePicker(props: LanguagePickerProps): ReactNode {
  const { isOpen, title, isRotated, onClose } = props;
  return (
    <BottomSheet isOpen={isOpen} title={title} isRotated={isRotated} isFullHeight onClose={onClose}>
      <LanguageList {...props} />
    </BottomSheet>
  );
}

function LanguageList({
  selectedCode,
  hasDetectOption = false,
  isRotated,
  getDisabledReason,
  onSelect,
  onClose,
}: LanguagePickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const { settings } = useStores();
  const playHaptic = usePlayHaptic();
  const recentCodes = useSetting('recentLanguages');
  const [query, setQuery] = useState('');
  const rows = buildLanguageRows({ query, hasDetectOption, recentCodes, formatName });

  function selectLanguage(code: string): void {
    playHaptic('selection');
    if (code !== AUTO_DETECT) settings.getState().addRecentLanguage(code);
    onSelect(code);
    onClose();
  }

  function renderRow(row: LanguageListRow): ReactElement {
    return row.kind === 'heading' ? (
      <AppText role="heading" size={14} weight={600} color="textSecondary" style={styles.heading}>
        {t(`languages.${row.key}`)}
      </AppText>
    ) : (
      <LanguageOption
        code={row.code}
        isSelected={row.code === selectedCode}
        disabledReason={getDisabledReason?.(row.code)}
        onPress={() => selectLanguage(row.code)}
      />
    );
  }

  return (
    <>
      {!isRotated && (
        <SearchField
          label={t('languages.search')}
          query={query}
          onChangeQuery={setQuery}
          isInset
          style={styles.search}
        />
      )}
      {rows.length === 0 ? (
        <NoSearchResults onClearQuery={() => setQuery('')} />
      ) : (
        <FlatList
          data={rows}
          renderItem={({ item }) => renderRow(item)}
          initialNumToRender={20}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  heading: {
    paddingHorizontal: SPACING.lg + SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  list: { paddingBottom: SPACING.lg },
});

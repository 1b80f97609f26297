import type { DictionaryEntry } from '@mafhoom/common/content/types';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/text/AppText';
import { useServices } from '../../../services/ServicesContext';
import { SPACING } from '../../../theme/tokens';

interface WordRowProps {
  entry: DictionaryEntry;
  isSelected?: boolean;
  onSelect: (entryId: string) => void;
}

export const WordRow = memo(function WordRow({
  entry: { id, word, pos, meaningAr },
  isSelected = false,
  onSelect,
}: WordRowProps): ReactNode {
  const { t } = useTranslation();
  const { DirectionView } = useServices().layoutDirection;
  const partOfSpeech = t(`partsOfSpeech.${pos}`);
  return (
    <Touchable
      label={`${word}, ${partOfSpeech}, ${meaningAr}`}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onSelect(id)}
    >
      {/* Each language starts at its own edge, in both interface directions. */}
      <DirectionView direction="ltr" style={styles.row}>
        <View style={styles.headword}>
          <AppText language="en" weight={600} color={isSelected ? 'accent' : 'text'}>
            {word}
          </AppText>
          <AppText size={12} color="textSecondary">
            {partOfSpeech}
          </AppText>
        </View>
        <AppText language="ar" size={18} color="primary" style={styles.meaning}>
          {meaningAr}
        </AppText>
      </DirectionView>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  headword: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  meaning: { flexGrow: 1, flexShrink: 1 },
});

import { PHRASES } from '@mafhoom/common/content/phrases';
import type { Category } from '@mafhoom/common/content/types';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { useFormatters } from '../../../i18n/formatters';
import { SPACING } from '../../../theme/tokens';
import { useIsTwoColumn } from '../../../theme/useIsTwoColumn';
import { filterByCategory } from '../logic/filterByCategory';
import { PhraseList } from './PhraseList';

interface CategoryPhrasesProps {
  category: Category;
  highlightedId?: string;
}

export const CategoryPhrases = memo(function CategoryPhrases({
  category,
  highlightedId,
}: CategoryPhrasesProps): ReactNode {
  const { formatName } = useFormatters();
  const isTwoColumn = useIsTwoColumn();
  return (
    <PhraseList
      // A list applies its starting row only when it mounts.
      key={`${category.id}/${highlightedId}`}
      phrases={filterByCategory(PHRASES, category)}
      highlightedId={highlightedId}
      toolbar={
        isTwoColumn && (
          <AppText role="heading" size={20} weight={700} style={styles.title}>
            {formatName(category)}
          </AppText>
        )
      }
      header={<View style={styles.topSpace} />}
    />
  );
});

const styles = StyleSheet.create({
  topSpace: { height: SPACING.sm },
  title: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});

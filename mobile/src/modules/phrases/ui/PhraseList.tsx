import type { Phrase } from '@mafhoom/common/content/types';
import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhraseCard } from '../../../components/details/PhraseCard';
import { ContentList, type ListLayoutProps } from '../../../components/lists/ContentList';
import { SPACING } from '../../../theme/tokens';

interface PhraseListProps extends ListLayoutProps {
  phrases: readonly Phrase[];
  /** The list starts at this phrase. */
  highlightedId?: string;
}

const getPhraseId = ({ id }: Phrase): string => id;

export function PhraseList({ phrases, highlightedId, ...layoutProps }: PhraseListProps): ReactNode {
  const renderPhrase = useCallback<ListRenderItem<Phrase>>(
    ({ item }) => (
      <View style={styles.row}>
        <PhraseCard phrase={item} isHighlighted={item.id === highlightedId} />
      </View>
    ),
    [highlightedId],
  );
  return (
    <ContentList
      data={phrases}
      renderItem={renderPhrase}
      keyExtractor={getPhraseId}
      initialIndex={phrases.findIndex(({ id }) => id === highlightedId)}
      {...layoutProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});

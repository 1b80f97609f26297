import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { AppText } from '../text/AppText';

export function ListHeading({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" size={14} weight={600} color="textSecondary" style={styles.heading}>
      {title}
    </AppText>
  );
}

/** Shows and announces the number of search results. */
export function ResultCountHeading({ resultCount }: { resultCount: number }): ReactNode {
  const { t } = useTranslation();
  const title = t('lists.resultTotal', { total: resultCount });
  useAnnouncement(title);
  return <ListHeading title={title} />;
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});

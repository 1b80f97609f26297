import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ProgressIndicator } from '../../../components/feedback/ProgressIndicator';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { AppText } from '../../../components/text/AppText';
import { CopyButton } from '../../../components/translation/CopyButton';
import { ShareButton } from '../../../components/translation/ShareButton';
import { TranslationFailure } from '../../../components/translation/TranslationFailure';
import { useSetting } from '../../../state/storeHooks';
import { SPACING } from '../../../theme/tokens';
import { splitIntoSections } from '../logic/pageSections';
import { useScan } from '../logic/ScanContext';
import { isPending, useSectionTranslations } from '../logic/useSectionTranslations';
import { SectionCard } from './SectionCard';

interface PageTranslationSheetProps {
  /** Null translates every page. */
  pageId: string | null;
  onClose: () => void;
}

/** Translates while it is mounted. Closing it cancels the remaining requests. */
export function PageTranslationSheet({ pageId, onClose }: PageTranslationSheetProps): ReactNode {
  const { t } = useTranslation();
  const pages = useScan((state) => state.pages);
  const sections = useMemo(
    () => splitIntoSections(pages.filter(({ id }) => pageId === null || id === pageId)),
    [pages, pageId],
  );
  const { statuses, retryFailedSections } = useSectionTranslations(
    sections,
    useSetting('cameraTarget'),
  );
  const hasSeveralSections = sections.length > 1;
  const pendingCount = statuses.filter(isPending).length;
  const pendingPage = sections.find((_, index) => isPending(statuses[index]))?.page;
  const isComplete = statuses.every(
    (status) => 'translation' in status || status.kind === 'no-text',
  );
  const fullText = statuses
    .flatMap((status) =>
      isComplete && 'translation' in status ? status.translation.resultText : [],
    )
    .join('\n\n');
  useAnnouncement(hasSeveralSections && fullText ? t('camera.translationComplete') : fullText);

  const actions = hasSeveralSections && fullText !== '' && (
    <>
      <CopyButton label={t('camera.copyAll')} text={fullText} />
      <ShareButton label={t('camera.shareAll')} text={fullText} />
    </>
  );

  return (
    <BottomSheet
      isOpen
      title={pageId === null ? t('camera.allPages') : t('camera.translation')}
      actions={actions}
      isFullHeight={hasSeveralSections}
      onClose={onClose}
    >
      {hasSeveralSections && pendingPage && (
        <View style={styles.status}>
          <AppText size={14} color="textSecondary">
            {t('camera.progress', { number: pages.indexOf(pendingPage) + 1, total: pages.length })}
          </AppText>
          <ProgressIndicator
            label={t('camera.allPages')}
            fraction={1 - pendingCount / sections.length}
          />
        </View>
      )}
      {statuses.some(({ kind }) => kind === 'failed') && (
        <View style={styles.status}>
          <TranslationFailure onRetry={retryFailedSections} />
        </View>
      )}
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {sections.map(({ id, page }, index) => (
          <SectionCard
            key={id}
            page={page}
            title={pageId === null ? t('camera.page', { number: pages.indexOf(page) + 1 }) : null}
            status={statuses[index]}
          />
        ))}
        <AppText size={12} color="textSecondary" isCentered>
          {t('result.machineNote')}
        </AppText>
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});

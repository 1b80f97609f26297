import { AUTO_DETECT } from '@mafhoom/common/api';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/feedback/Banner';
import { TextSkeleton } from '../../../components/feedback/TextSkeleton';
import { Card } from '../../../components/layout/Card';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { SPACING } from '../../../theme/tokens';
import { useScanController } from '../logic/ScanContext';
import { isPartlyRecognized, type ScanPage } from '../logic/scanState';
import type { SectionStatus } from '../logic/useSectionTranslations';
import { PhotoResultView } from './PhotoResultView';

interface SectionContentProps {
  page: ScanPage;
  status: SectionStatus;
}

/** The translation of one page, or the reason why there is none. */
export const SectionCard = memo(function SectionCard({
  title,
  page,
  status,
}: SectionContentProps & { title: string | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      {title !== null && <SectionHeader title={title} />}
      {isPartlyRecognized(page) && (
        <Banner icon="warning-outline" message={t('camera.incomplete')} style={styles.warning} />
      )}
      <SectionContent page={page} status={status} />
    </View>
  );
});

function SectionContent({ page, status }: SectionContentProps): ReactNode {
  const { t } = useTranslation();
  const controller = useScanController();
  const pickSource = (source: string): void =>
    controller.pickSource(page.id, source === AUTO_DETECT ? null : source);

  switch (status.kind) {
    case 'recognizing':
    case 'translating':
      return (
        <Card variant="tinted">
          <TextSkeleton label={t('result.translating')} />
        </Card>
      );
    case 'no-text':
    case 'failed':
      return (
        <Card style={styles.notice}>
          <Icon
            name="alert-circle-outline"
            size={20}
            color={status.kind === 'failed' ? 'error' : 'warning'}
          />
          <AppText color="textSecondary" style={styles.noticeText}>
            {status.kind === 'failed' ? t('camera.pageNotTranslated') : t('camera.pageWithoutText')}
          </AppText>
        </Card>
      );
    case 'uncertain-source':
      return (
        <Card>
          <PhotoResultView result={status} onPickSource={pickSource} />
        </Card>
      );
    case 'translated':
    case 'unchanged':
      return (
        <Card variant="tinted" style={styles.result}>
          <PhotoResultView result={status} onPickSource={pickSource} />
        </Card>
      );
  }
}

const styles = StyleSheet.create({
  warning: { marginBottom: SPACING.sm },
  notice: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  noticeText: { flex: 1 },
  result: { gap: SPACING.sm, paddingVertical: SPACING.md },
});

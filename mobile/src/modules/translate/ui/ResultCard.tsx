import { isLanguageCode } from '@mafhoom/common/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/controls/Button';
import { ProgressIndicator } from '../../../components/feedback/ProgressIndicator';
import { TextSkeleton } from '../../../components/feedback/TextSkeleton';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { Card } from '../../../components/layout/Card';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { ResultBody } from '../../../components/translation/ResultBody';
import { useFormatters } from '../../../i18n/formatters';
import { getSourceLanguage } from '../../../state/historyEntry';
import { SPACING } from '../../../theme/tokens';
import type { TranslateController } from '../logic/TranslateController';

interface ResultCardProps {
  controller: TranslateController;
  onChangeSource: () => void;
}

export function ResultCard({ controller, onChangeSource }: ResultCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const status = useStore(controller.store, (state) => state.status);
  const translation = useStore(controller.store, (state) => state.translation);
  useAnnouncement(status.kind === 'translating' ? null : (translation?.resultText ?? null));

  if (!translation) {
    return (
      <Card variant="tinted" style={styles.card}>
        <TextSkeleton label={t('result.translating')} />
      </Card>
    );
  }

  const { detectedLang, targetLang } = translation;
  return (
    <Card variant="tinted" style={styles.card}>
      <View style={styles.header}>
        <AppText size={14} weight={600} color="primary">
          {getSourceLanguage(translation) === targetLang
            ? t('result.sameLanguage')
            : formatLanguage(targetLang)}
        </AppText>
        {detectedLang !== null && isLanguageCode(detectedLang) && (
          <Button
            label={t('translate.detected', { language: formatLanguage(detectedLang) })}
            icon="sparkles"
            variant="surface"
            isCompact
            onPress={onChangeSource}
          />
        )}
      </View>
      {status.kind === 'translating' && status.progress !== undefined && (
        <ProgressIndicator label={t('result.translating')} fraction={status.progress} />
      )}
      <ResultBody
        translation={translation}
        isUnchanged={status.kind === 'unchanged'}
        isPending={status.kind === 'translating'}
        isStale={status.kind === 'translating' && status.progress === undefined}
        onBeforeStar={() => controller.saveResult()}
      />
    </Card>
  );
}

/** Fills the second column of a wide window while there is no result. */
export function ResultPlaceholder({ isOffline = false }: { isOffline?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card variant="tinted" style={[styles.card, styles.placeholder]}>
      <Icon
        name={isOffline ? 'cloud-offline-outline' : 'language-outline'}
        size={40}
        color="primary"
      />
      <AppText color="onPrimaryContainer" isCentered>
        {t(isOffline ? 'translate.waitingForConnection' : 'translate.resultPlaceholder')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.sm, paddingVertical: SPACING.md },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    minHeight: 28,
  },
});

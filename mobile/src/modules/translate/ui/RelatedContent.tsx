import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '../../../components/text/AppText';
import { useIsTwoColumn } from '../../../theme/useIsTwoColumn';
import type { TranslateController } from '../logic/TranslateController';
import { DeviceMatchSection, WordSection } from './DeviceMatchSection';
import { RecentSection } from './RecentSection';

/** What follows the input and the result: on-device matches, or recent translations. */
export function RelatedContent({ controller }: { controller: TranslateController }): ReactNode {
  const { t } = useTranslation();
  const isTwoColumn = useIsTwoColumn();
  const statusKind = useStore(controller.store, ({ status }) => status.kind);
  const text = useStore(controller.store, ({ debouncedText }) => debouncedText);
  const translation = useStore(controller.store, (state) => state.translation);

  if (statusKind === 'offline' || statusKind === 'failed') {
    return <DeviceMatchSection text={text} isOffline={statusKind === 'offline'} />;
  }
  return (
    <>
      {translation && statusKind !== 'unchanged' && (
        <>
          <AppText size={12} color="textSecondary" isCentered>
            {t('result.machineNote')}
          </AppText>
          <WordSection translation={translation} />
        </>
      )}
      {(statusKind === 'empty' || isTwoColumn) && <RecentSection />}
    </>
  );
}

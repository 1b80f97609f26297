import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { LanguagePicker } from '../../../components/languages/LanguagePicker';
import { Card } from '../../../components/layout/Card';
import { TranslationFailure } from '../../../components/translation/TranslationFailure';
import { UncertainSourcePrompt } from '../../../components/translation/UncertainSourcePrompt';
import { useSetting } from '../../../state/storeHooks';
import { SPACING } from '../../../theme/tokens';
import { useIsTwoColumn } from '../../../theme/useIsTwoColumn';
import type { TranslateController } from '../logic/TranslateController';
import { ResultCard, ResultPlaceholder } from './ResultCard';
import { ScriptMismatchPrompt } from './ScriptMismatchPrompt';

interface OutputPaneProps {
  controller: TranslateController;
  style?: StyleProp<ViewStyle>;
}

export function OutputPane({ controller, style }: OutputPaneProps): ReactNode {
  const { t } = useTranslation();
  const isTwoColumn = useIsTwoColumn();
  const source = useSetting('lastSource');
  const status = useStore(controller.store, (state) => state.status);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);
  const confirmSource = (code: string): void => controller.confirmSource(code);

  function renderStatus(): ReactNode {
    switch (status.kind) {
      case 'empty':
      case 'offline':
        return isTwoColumn && <ResultPlaceholder isOffline={status.kind === 'offline'} />;
      case 'failed':
        return (
          <>
            <TranslationFailure onRetry={() => controller.translateNow()} />
            {isTwoColumn && <ResultPlaceholder />}
          </>
        );
      case 'uncertain-source':
        return (
          <Card style={styles.prompt}>
            <UncertainSourcePrompt
              bestGuess={status.bestGuess}
              onSelect={confirmSource}
              onShowAll={openPicker}
            />
          </Card>
        );
      case 'script-mismatch':
        return (
          <Card style={styles.prompt}>
            <ScriptMismatchPrompt
              source={source}
              suggestedPair={status.suggestedPair}
              onAccept={(pair) => controller.changePair(pair)}
            />
          </Card>
        );
      case 'translating':
      case 'translated':
      case 'unchanged':
        return <ResultCard controller={controller} onChangeSource={openPicker} />;
    }
  }

  const content = renderStatus();
  return (
    <>
      {content && <View style={[styles.pane, style]}>{content}</View>}
      <LanguagePicker
        isOpen={isPickerOpen}
        title={t('languages.translateFrom')}
        selectedCode={source}
        hasDetectOption
        onSelect={confirmSource}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pane: { gap: SPACING.md },
  prompt: { flexGrow: 1 },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { LanguagePicker } from '../../../components/languages/LanguagePicker';
import { TranslationFailure } from '../../../components/translation/TranslationFailure';
import { UncertainSourcePrompt } from '../../../components/translation/UncertainSourcePrompt';
import { useSetting } from '../../../state/storeHooks';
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
        return isTwoColumn && <ResultPlaceholder />;
      case 'failed':
        return <TranslationFailure onRetry={() => controller.translateNow()} />;
      case 'uncertain-source':
        return (
          <UncertainSourcePrompt
            bestGuess={status.bestGuess}
            onSelect={confirmSource}
            onShowAll={openPicker}
          />
        );
      case 'script-mismatch':
        return (
          <ScriptMismatchPrompt
            source={source}
            suggestedPair={status.suggestedPair}
            onAccept={(pair) => controller.changePair(pair)}
          />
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
      {content && <View style={style}>{content}</View>}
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

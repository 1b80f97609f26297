import { AUTO_DETECT } from '@mafhoom/common/api';
import { UNREAD_NUMBER } from '@mafhoom/ocr/constants';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { LanguagePicker } from '../../../components/languages/LanguagePicker';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { ResultBody } from '../../../components/translation/ResultBody';
import { UncertainSourcePrompt } from '../../../components/translation/UncertainSourcePrompt';
import { useFormatters } from '../../../i18n/formatters';
import { useStores } from '../../../state/storeHooks';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import type { PhotoResult } from '../logic/photoResult';

interface PhotoResultViewProps {
  result: PhotoResult;
  /** Receives a language code or `auto`. */
  onPickSource: (source: string) => void;
}

/** A translation with its actions, or the question of which language the text is in. */
export function PhotoResultView({ result, onPickSource }: PhotoResultViewProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);
  const isUncertain = result.kind === 'uncertain-source';
  return (
    <>
      {isUncertain ? (
        <UncertainSourcePrompt
          bestGuess={result.bestGuess}
          isCompact
          onSelect={onPickSource}
          onShowAll={openPicker}
        />
      ) : (
        <TranslatedText result={result} onChangeSource={openPicker} />
      )}
      <LanguagePicker
        isOpen={isPickerOpen}
        title={t('languages.translateFrom')}
        selectedCode={isUncertain ? AUTO_DETECT : result.translation.sourceLang}
        hasDetectOption
        onSelect={onPickSource}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

interface TranslatedTextProps {
  result: Exclude<PhotoResult, { kind: 'uncertain-source' }>;
  onChangeSource: () => void;
}

function TranslatedText({ result, onChangeSource }: TranslatedTextProps): ReactNode {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const { stopSpeech } = useStores().speech.getState();
  const { translation, languages } = result;
  const isUnchanged = result.kind === 'unchanged';
  const source = languages.map(formatLanguage).join(t('camera.languageSeparator'));
  const pair = t('languages.pair', { source, target: formatLanguage(translation.targetLang) });

  // The stop button disappears with the result.
  useEffect(() => () => void stopSpeech(), [stopSpeech]);

  return (
    <>
      {languages.length > 0 && (
        <Touchable
          label={`${t('languages.translateFrom')}: ${source}`}
          hitSlop={SPACING.sm}
          onPress={onChangeSource}
          style={styles.languages}
        >
          <AppText size={14} weight={600} color="primary" style={styles.label}>
            {isUnchanged ? t('result.sameLanguage') : pair}
          </AppText>
          <Icon name="chevron-down" size={14} color="primary" />
        </Touchable>
      )}
      <ResultBody translation={translation} isUnchanged={isUnchanged} />
      {translation.sourceText.includes(UNREAD_NUMBER) && (
        <View style={styles.note}>
          <Icon name="help-circle-outline" size={18} color="warning" />
          <AppText size={12} color="warning" style={styles.label}>
            {t('camera.unreadNumber')}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  languages: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE - 2 * SPACING.sm,
  },
  label: { flexShrink: 1 },
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

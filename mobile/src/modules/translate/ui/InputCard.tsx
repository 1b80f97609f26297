import { AUTO_DETECT, MAX_TEXT_LENGTH } from '@mafhoom/common/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../../components/controls/IconButton';
import { Card } from '../../../components/layout/Card';
import { AppText } from '../../../components/text/AppText';
import { AppTextInput } from '../../../components/text/AppTextInput';
import { isTranscribing } from '../../../state/recognition/recognitionState';
import { useRecognition } from '../../../state/recognition/useRecognition';
import { useSetting } from '../../../state/storeHooks';
import { SPACING } from '../../../theme/tokens';
import { getContentFontSize } from '../../../theme/typography';
import { useIsTwoColumn } from '../../../theme/useIsTwoColumn';
import type { TranslateController } from '../logic/TranslateController';
import { useDictationLanguage } from '../logic/useDictationLanguage';
import { useTextWithDictation } from '../logic/useTextWithDictation';
import { DictationButton, DictationFailure, DictationStatus } from './DictationControls';
import { PasteButton } from './PasteButton';

const countFormat = new Intl.NumberFormat('en-US');

interface InputCardProps {
  controller: TranslateController;
  style?: StyleProp<ViewStyle>;
}

export function InputCard({ controller, style }: InputCardProps): ReactNode {
  const { t } = useTranslation();
  const isEmpty = useStore(controller.store, ({ text }) => text === '');
  const isDictating = useRecognition((state) => isTranscribing(state, 'dictation'));
  const dictationLanguage = useDictationLanguage(controller);
  return (
    <View style={[styles.container, style]}>
      <Card style={styles.card}>
        <View style={styles.inputRow}>
          <SourceInput controller={controller} isDictating={isDictating} />
          {!isEmpty && (
            <IconButton
              label={t('translate.clear')}
              icon="close-circle"
              color="textSecondary"
              onPress={() => controller.editText('')}
              style={styles.clearButton}
            />
          )}
        </View>
        <View style={styles.footer}>
          {isDictating ? (
            <DictationStatus language={dictationLanguage} />
          ) : (
            <CharacterCounter controller={controller} />
          )}
          <View style={styles.actions}>
            {!isDictating && <PasteButton controller={controller} isProminent={isEmpty} />}
            <DictationButton
              controller={controller}
              language={dictationLanguage}
              isProminent={isEmpty}
            />
          </View>
        </View>
      </Card>
      <DictationFailure language={dictationLanguage} />
    </View>
  );
}

function SourceInput({
  controller,
  isDictating,
}: InputCardProps & { isDictating: boolean }): ReactNode {
  const { t } = useTranslation();
  const isTwoColumn = useIsTwoColumn();
  const source = useSetting('lastSource');
  const text = useTextWithDictation(controller);
  const detectedLanguage = useStore(
    controller.store,
    (state) => state.translation?.detectedLang ?? undefined,
  );
  return (
    <AppTextInput
      label={t('translate.inputLabel')}
      placeholder={t(isDictating ? 'microphone.speakNow' : 'translate.placeholder')}
      readOnly={isDictating}
      value={text}
      language={source === AUTO_DETECT ? detectedLanguage : source}
      size={getContentFontSize(text)}
      onChangeText={(editedText) => controller.editText(editedText)}
      multiline
      style={[styles.input, isTwoColumn && styles.tallInput]}
    />
  );
}

function CharacterCounter({ controller }: InputCardProps): ReactNode {
  const length = useStore(controller.store, ({ text }) => text.length);
  return (
    <AppText language="en" size={12} color={length >= MAX_TEXT_LENGTH ? 'error' : 'textSecondary'}>
      {`${countFormat.format(length)} / ${countFormat.format(MAX_TEXT_LENGTH)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  // Beside a long result, an unlimited card would move the counter and microphone out of view.
  card: { flexGrow: 1, maxHeight: 560, paddingBottom: SPACING.md },
  inputRow: { flexGrow: 1, flexShrink: 1, flexDirection: 'row' },
  // The height limit keeps the result in view above the keyboard.
  input: { flex: 1, minHeight: 108, maxHeight: 200 },
  tallInput: { maxHeight: 480 },
  clearButton: { marginTop: -SPACING.sm, marginEnd: -SPACING.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { useShowToast } from '../../../components/overlays/ToastHost';
import { AppTextInput } from '../../../components/text/AppTextInput';
import { CopyButton } from '../../../components/translation/CopyButton';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { useScanController } from '../logic/ScanContext';
import { getPageText, getRecognizedText, type ScanPage } from '../logic/scanState';
import { useWindowLayout } from '../logic/useWindowLayout';

/** Every way of closing the sheet keeps the edit. */
export function TextEditorSheet({
  page,
  onClose,
}: {
  page: ScanPage;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const controller = useScanController();
  const { isLandscape, isTall } = useWindowLayout();
  const [text, setText] = useState(() => getPageText(page));
  // On a phone in landscape, the keyboard leaves room only for the header and the field.
  const hasRoomForButton = isTall || !isLandscape;

  function saveAndClose(): void {
    controller.editText(page, text);
    onClose();
  }

  const actions = (
    <>
      <RestoreButton text={text} recognizedText={getRecognizedText(page)} onChangeText={setText} />
      <CopyButton label={t('camera.copyPageText')} text={text} />
    </>
  );

  return (
    <BottomSheet
      isOpen
      title={t('camera.editText')}
      actions={actions}
      isFullHeight
      onClose={saveAndClose}
    >
      <View style={styles.content}>
        <AppTextInput
          label={t('camera.pageText')}
          placeholder={t('translate.placeholder')}
          value={text}
          size={18}
          multiline
          onChangeText={setText}
          style={styles.input}
        />
        {hasRoomForButton && <Button label={t('common.done')} onPress={saveAndClose} />}
      </View>
    </BottomSheet>
  );
}

interface RestoreButtonProps {
  text: string;
  recognizedText: string;
  onChangeText: (text: string) => void;
}

function RestoreButton({ text, recognizedText, onChangeText }: RestoreButtonProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();

  function restoreText(): void {
    onChangeText(recognizedText);
    showToast(t('camera.textRestored'), {
      label: t('common.undo'),
      onPress: () => onChangeText(text),
    });
  }

  return (
    <IconButton
      label={t('camera.restoreText')}
      icon="refresh-outline"
      isDisabled={text === recognizedText}
      onPress={restoreText}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  input: {
    flex: 1,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceInset,
  },
}));

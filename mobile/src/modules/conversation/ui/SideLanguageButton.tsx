import { findLanguage } from '@mafhoom/common/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../../components/controls/Touchable';
import { LanguagePicker } from '../../../components/languages/LanguagePicker';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { useFormatters } from '../../../i18n/formatters';
import { findSupportFailure } from '../../../state/recognition/recognitionState';
import { useRecognition } from '../../../state/recognition/useRecognition';
import { useStores } from '../../../state/storeHooks';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import type { SideProps } from './sideProps';

const MAX_SHORT_NAME_LENGTH = 7;

/** Shows the language's own name, which its speaker can read in any interface language. */
export function SideLanguageButton({ controller, side, language }: SideProps): ReactNode {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const { recognition } = useStores();
  const styles = useStyles();
  const support = useRecognition((state) => state.support);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const endonym = findLanguage(language)?.endonym ?? language;

  function openPicker(): void {
    recognition.stopListening();
    setIsPickerOpen(true);
  }

  return (
    <>
      <Touchable
        label={`${t('conversation.pickerTitle')}: ${formatLanguage(language)}`}
        aria-expanded={isPickerOpen}
        onPress={openPicker}
        style={styles.button}
      >
        <AppText
          language={language}
          weight={600}
          size={endonym.length > MAX_SHORT_NAME_LENGTH ? 14 : 16}
          numberOfLines={endonym.includes(' ') ? 2 : 1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.5}
          style={styles.name}
        >
          {endonym}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <LanguagePicker
        isOpen={isPickerOpen}
        title={t('conversation.pickerTitle')}
        selectedCode={language}
        isRotated={side === 'B'}
        getDisabledReason={(code) =>
          findSupportFailure(support, code) ? t('conversation.noRecognition') : undefined
        }
        onSelect={(code) => controller.changeLanguage(side, code)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surfaceButton,
  },
  name: { flexShrink: 1 },
}));

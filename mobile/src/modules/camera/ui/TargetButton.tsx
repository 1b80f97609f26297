import { AUTO_DETECT } from '@mafhoom/common/api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../../components/controls/Touchable';
import { LanguagePicker } from '../../../components/languages/LanguagePicker';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { useFormatters } from '../../../i18n/formatters';
import { useSetting, useUpdateSettings } from '../../../state/storeHooks';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../theme/tokens';

/** Shows and changes the language that photos are translated into. */
export function TargetButton({ variant }: { variant: 'overlay' | 'header' }): ReactNode {
  const { t } = useTranslation();
  const { formatLanguage, formatPair } = useFormatters();
  const styles = useStyles();
  const target = useSetting('cameraTarget');
  const updateSettings = useUpdateSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const color = variant === 'overlay' ? 'text' : 'primary';
  return (
    <>
      <Touchable
        label={`${t('languages.translateTo')}: ${formatLanguage(target)}`}
        hitSlop={SPACING.xs}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.button, styles[variant]]}
      >
        <AppText
          size={14}
          weight={600}
          color={color}
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          {variant === 'overlay' ? formatPair(AUTO_DETECT, target) : formatLanguage(target)}
        </AppText>
        <Icon name="chevron-down" size={16} color={color} />
      </Touchable>
      <LanguagePicker
        isOpen={isPickerOpen}
        title={t('languages.translateTo')}
        selectedCode={target}
        onSelect={(cameraTarget) => updateSettings({ cameraTarget })}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.md,
    borderRadius: RADIUS.sheet,
  },
  overlay: { minHeight: TOUCH_TARGET_SIZE, backgroundColor: colors.scrim },
  header: {
    maxWidth: '45%',
    minHeight: TOUCH_TARGET_SIZE - 2 * SPACING.xs,
    marginHorizontal: SPACING.sm,
    backgroundColor: colors.tonalButton,
  },
  name: { flexShrink: 1 },
}));

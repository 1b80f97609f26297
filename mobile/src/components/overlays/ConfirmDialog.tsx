import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Button, type ButtonAction } from '../controls/Button';
import { IconTile } from '../layout/IconTile';
import { AppText } from '../text/AppText';
import type { IconName } from '../text/Icon';
import { ModalLayer, type ModalLayerProps } from './ModalLayer';

interface ConfirmDialogProps extends Omit<ModalLayerProps, 'children'> {
  icon: IconName;
  message: string;
  confirmAction: ButtonAction;
  alternativeAction?: ButtonAction;
  isDestructive?: boolean;
  /** For a second question: a double tap on the first confirmation then lands on Cancel. */
  isCancelFirst?: boolean;
}

/**
 * The actions do not close the dialog. For consecutive questions, change the props of one dialog:
 * iOS does not present a modal while another is being dismissed.
 */
export function ConfirmDialog({
  icon,
  message,
  confirmAction,
  alternativeAction,
  isDestructive = false,
  isCancelFirst = false,
  ...layerProps
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingVertical = useSafeAreaInsets().top + SPACING.xxl;
  const cancelButton = (
    <Button label={t('common.cancel')} variant="neutral" onPress={layerProps.onClose} />
  );
  return (
    <ModalLayer {...layerProps} style={[styles.layer, { paddingVertical }]}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <View style={styles.description}>
          <IconTile icon={icon} tone={isDestructive ? 'error' : 'primary'} size={56} />
          <AppText role="heading" size={20} weight={700} isCentered>
            {layerProps.title}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        </View>
        {isCancelFirst && cancelButton}
        <Button {...confirmAction} variant={isDestructive ? 'destructive' : 'filled'} />
        {alternativeAction && <Button {...alternativeAction} variant="tonal" />}
        {!isCancelFirst && cancelButton}
      </ScrollView>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.xxl },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.sm, padding: SPACING.xxl },
  description: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.md },
}));

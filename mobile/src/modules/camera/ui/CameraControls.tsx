import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Touchable, type TouchableProps } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/text/AppText';
import { Icon, type IconName } from '../../../components/text/Icon';
import { usePlayHaptic } from '../../../state/storeHooks';
import { createThemedStyles, useTheme } from '../../../theme/ThemeContext';
import { RADIUS, SPACING, type ColorName } from '../../../theme/tokens';
import { useScan, useScanController } from '../logic/ScanContext';
import { hasEditedText } from '../logic/scanState';
import { DiscardScanDialog } from './DiscardScanDialog';

const SHUTTER_SIZE = 72;

interface CameraControlsProps {
  isVertical: boolean;
  /** Without it, the shutter is disabled. */
  onCapture?: () => void;
  onOpenAlbum: () => void;
}

export function CameraControls({
  isVertical,
  onCapture,
  onOpenAlbum,
}: CameraControlsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isImporting = useScan((state) => state.isImporting);
  return (
    <View style={[styles.controls, isVertical ? styles.column : styles.row]}>
      <CaptionedButton
        label={t('camera.album')}
        icon="images-outline"
        isDisabled={isImporting}
        onPress={onOpenAlbum}
      />
      <Touchable
        label={t('camera.capture')}
        aria-busy={isImporting}
        isDisabled={!onCapture}
        onPress={onCapture}
        style={styles.shutter}
      >
        <View style={styles.shutterCenter}>
          {isImporting && <ActivityIndicator aria-hidden color={colors.background} />}
        </View>
      </Touchable>
      <ScanModeSwitch isDisabled={isImporting} />
    </View>
  );
}

function ScanModeSwitch({ isDisabled }: { isDisabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const controller = useScanController();
  const playHaptic = usePlayHaptic();
  const isScanMode = useScan((state) => state.isScanMode);
  const needsConfirmation = useScan(({ pages }) => pages.length > 1 || hasEditedText(pages));
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function toggleScanMode(): void {
    playHaptic('selection');
    if (!isScanMode) controller.startScanMode();
    else if (needsConfirmation) setIsDialogOpen(true);
    else controller.closeScan();
  }

  return (
    <>
      <CaptionedButton
        role="switch"
        label={t('camera.scanPages')}
        aria-checked={isScanMode}
        icon={isScanMode ? 'documents' : 'documents-outline'}
        color={isScanMode ? 'accent' : 'text'}
        isDisabled={isDisabled}
        onPress={toggleScanMode}
      />
      <DiscardScanDialog isOpen={isDialogOpen} onClose={() => setIsDialogOpen(false)} />
    </>
  );
}

function CaptionedButton({
  icon,
  color = 'text',
  ...touchableProps
}: TouchableProps & { icon: IconName; color?: ColorName }): ReactNode {
  return (
    <Touchable style={useStyles().captionedButton} {...touchableProps}>
      <Icon name={icon} size={26} color={color} />
      <AppText size={12} weight={500} color={color} isCentered maxFontSizeMultiplier={1.5}>
        {touchableProps.label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { alignSelf: 'center', alignItems: 'center', justifyContent: 'space-evenly' },
  row: { flexDirection: 'row', width: '100%', maxWidth: 480, paddingVertical: SPACING.md },
  column: { height: '100%', maxHeight: 480, paddingHorizontal: SPACING.sm },
  captionedButton: { width: 96, minHeight: 56, alignItems: 'center', justifyContent: 'center' },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderWidth: 4,
    borderColor: colors.thumb,
    borderRadius: RADIUS.pill,
  },
  shutterCenter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.thumb,
  },
}));

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { LargeTextButton } from '../../../components/translation/LargeTextButton';
import {
  usePlayHaptic,
  useReportUnsavedWork,
  useSetting,
  useUpdateSettings,
} from '../../../state/storeHooks';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { SPACING } from '../../../theme/tokens';
import type { ConversationController } from '../logic/ConversationController';
import { getTurnTranslation } from '../logic/conversationTurn';
import { MAX_HALF_WIDTH } from './sideProps';

interface ControllerProps {
  controller: ConversationController;
}

interface ConversationToolbarProps extends ControllerProps {
  isVertical: boolean;
}

export function ConversationToolbar({
  controller,
  isVertical,
}: ConversationToolbarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.toolbar, isVertical ? styles.vertical : styles.horizontal]}>
      <View style={isVertical ? styles.column : styles.row}>
        <View style={!isVertical && styles.start}>
          <AutoSpeakSwitch controller={controller} isVertical={isVertical} />
        </View>
        <LatestTurnButton controller={controller} />
        <ClearButton controller={controller} />
      </View>
    </View>
  );
}

function AutoSpeakSwitch({ controller, isVertical }: ConversationToolbarProps): ReactNode {
  const { t } = useTranslation();
  const playHaptic = usePlayHaptic();
  const updateSettings = useUpdateSettings();
  const isOn = useSetting('autoSpeak');

  function toggleAutoSpeak(): void {
    playHaptic('selection');
    updateSettings({ autoSpeak: !isOn });
    if (isOn) controller.stopSpeech();
  }

  const switchProps = {
    role: 'switch',
    label: t('conversation.autoSpeak'),
    'aria-checked': isOn,
    icon: isOn ? 'volume-high' : 'volume-mute-outline',
    variant: isOn ? 'active' : 'neutral',
    onPress: toggleAutoSpeak,
  } as const;
  return isVertical ? <IconButton {...switchProps} /> : <Button {...switchProps} isCompact />;
}

function LatestTurnButton({ controller }: ControllerProps): ReactNode {
  const turn = useStore(controller.store, ({ turns }) =>
    turns.findLast(({ status }) => status.kind === 'translated'),
  );
  const translation = (turn && getTurnTranslation(turn)) ?? { text: '', language: '' };
  return <LargeTextButton {...translation} color="textSecondary" />;
}

function ClearButton({ controller }: ControllerProps): ReactNode {
  const { t } = useTranslation();
  const isEmpty = useStore(controller.store, ({ turns }) => turns.length === 0);
  const [isConfirming, setIsConfirming] = useState(false);
  useReportUnsavedWork('conversation', !isEmpty);

  function clearConversation(): void {
    setIsConfirming(false);
    controller.clearTurns();
  }

  return (
    <>
      <IconButton
        label={t('conversation.clear')}
        icon="trash-outline"
        color="textSecondary"
        isDisabled={isEmpty}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        icon="trash-outline"
        title={t('conversation.clearTitle')}
        message={t('conversation.clearMessage')}
        confirmAction={{ label: t('conversation.clearConfirm'), onPress: clearConversation }}
        isDestructive
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.border,
    backgroundColor: colors.navigationBarBackground,
  },
  horizontal: { borderTopWidth: 1, borderBottomWidth: 1 },
  vertical: { borderStartWidth: 1, borderEndWidth: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: MAX_HALF_WIDTH,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.xs,
  },
  column: { gap: SPACING.sm, padding: SPACING.xs },
  start: { flex: 1, alignItems: 'flex-start' },
}));

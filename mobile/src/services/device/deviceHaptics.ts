import * as Haptics from 'expo-haptics';
import type { HapticEffect, HapticsService } from '../Services';

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export const deviceHaptics: HapticsService = {
  playEffect: (effect) => void EFFECT_PLAYERS[effect](),
};

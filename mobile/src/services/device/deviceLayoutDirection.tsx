import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { I18nManager, View } from 'react-native';
import type { DirectionViewProps, LayoutDirectionService } from '../Services';

function DirectionView({ direction, style, ...viewProps }: DirectionViewProps): ReactNode {
  return <View {...viewProps} style={[style, { direction }]} />;
}

export const deviceLayoutDirection: LayoutDirectionService = {
  DirectionView,
  isDirectionApplied: (direction) => I18nManager.isRTL === (direction === 'rtl'),
  async reloadWithDirection(direction) {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
    await reloadAppAsync();
  },
};

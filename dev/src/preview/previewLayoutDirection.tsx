import type {
  DirectionViewProps,
  LayoutDirectionService,
} from '@mafhoom/mobile/src/services/Services';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** react-native-web resolves start and end styles from the `dir` prop, not from a style. */
function DirectionView({ direction, ...viewProps }: DirectionViewProps): ReactNode {
  const webProps = { dir: direction };
  return <View {...viewProps} {...webProps} />;
}

/** `I18nManager` does nothing in a browser, and there is no native direction to reconcile. */
export const previewLayoutDirection: LayoutDirectionService = {
  DirectionView,
  isDirectionApplied: () => true,
  reloadWithDirection: async () => window.location.reload(),
};

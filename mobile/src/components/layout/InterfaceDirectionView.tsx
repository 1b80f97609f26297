import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useInterfaceDirection } from '../../i18n/InterfaceLanguageProvider';
import { useServices } from '../../services/ServicesContext';

/** Lays out its subtree in the direction of the nearest `InterfaceLanguageProvider`. */
export function InterfaceDirectionView(viewProps: ViewProps): ReactNode {
  const { DirectionView } = useServices().layoutDirection;
  return <DirectionView direction={useInterfaceDirection()} {...viewProps} />;
}

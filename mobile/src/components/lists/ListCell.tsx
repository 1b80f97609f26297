import { useLayoutEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';

/**
 * Drops a layout event that arrives after its row was removed, as when the window rotates while
 * the results shrink. FlashList's handler throws for an index that no longer exists.
 */
export function ListCell({ onLayout, ...viewProps }: ComponentProps<typeof View>): ReactNode {
  const handlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    handlerRef.current = onLayout;
    return () => {
      handlerRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => handlerRef.current?.(event)} />;
}

import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

const MAX_TAP_DISTANCE = 12;

interface TapAreaProps extends PropsWithChildren {
  onTap: () => void;
  style: StyleProp<ViewStyle>;
}

/**
 * Ignores a vertical drag, which ends as a press when there is nothing to scroll. Screen readers
 * skip the area and read its children.
 */
export function TapArea({ onTap, ...pressableProps }: TapAreaProps): ReactNode {
  const startY = useRef(0);
  return (
    <Pressable
      accessible={false}
      focusable={false}
      onPressIn={({ nativeEvent }) => {
        startY.current = nativeEvent.pageY;
      }}
      onPress={({ nativeEvent }) => {
        if (Math.abs(nativeEvent.pageY - startY.current) <= MAX_TAP_DISTANCE) onTap();
      }}
      {...pressableProps}
    />
  );
}

import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createThemedStyles } from '../../theme/ThemeContext';
import { InterfaceDirectionView } from '../layout/InterfaceDirectionView';
import { ToastHost } from './ToastHost';

export interface ModalLayerProps extends PropsWithChildren {
  isOpen: boolean;
  /** The accessible name of the dialog. */
  title: string;
  /** Called for the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
}

/** A scrim over the whole window. It hides while another route, such as Large Text, is in front. */
export function ModalLayer({
  isOpen,
  title,
  onClose,
  style,
  children,
}: ModalLayerProps & { style: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <Modal
      aria-label={title}
      visible={isOpen && isFocused}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
    >
      {/* A modal is a separate native root on Android, so it needs its own gesture root. */}
      <GestureHandlerRootView>
        <InterfaceDirectionView
          // A view that is flattened out of the native tree receives no escape gesture.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={styles.layer}
        >
          <ToastHost>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              style={[StyleSheet.absoluteFill, styles.scrim]}
            />
            <KeyboardAvoidingView behavior="padding" style={styles.layer}>
              <View style={[styles.layer, style]}>{children}</View>
            </KeyboardAvoidingView>
          </ToastHost>
        </InterfaceDirectionView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { flex: 1, pointerEvents: 'box-none' },
  scrim: { backgroundColor: colors.scrim },
}));

import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider } from '@gluestack-ui/toast';
import { createContext, use, useCallback, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ButtonAction } from '../controls/Button';
import { ToastMessage } from './ToastMessage';

const BASE_DURATION_MS = 2_000;
const DURATION_PER_CHARACTER_MS = 50;
const ACTION_DURATION_MS = 8_000;

type ShowToast = (message: string, action?: ButtonAction) => void;

const ShowToastContext = createContext<ShowToast | null>(null);

/** Returns a stable function that replaces the current toast. */
export function useShowToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastHost');
  return showToast;
}

/** Shows the toasts of its subtree. A native modal covers the root's host, so it has its own. */
export function ToastHost({ children }: PropsWithChildren): ReactNode {
  return (
    <OverlayProvider>
      <ToastProvider>
        <ShowToastProvider>{children}</ShowToastProvider>
      </ToastProvider>
    </OverlayProvider>
  );
}

function ToastWrapper({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.wrapper}>{children}</View>;
}

/** Without a presence component, `createToastHook` never removes a toast. */
function ToastPresence({ children }: PropsWithChildren): ReactNode {
  return children;
}

const useToast = createToastHook(ToastWrapper, ToastPresence);

/** The only consumer of the library's context, which changes with every toast. */
function ShowToastProvider({ children }: PropsWithChildren): ReactNode {
  const { show, closeAll } = useToast();
  const showToast = useCallback<ShowToast>(
    (message, action) => {
      closeAll();
      show({
        // The keyboard would cover a toast at the bottom.
        placement: 'top',
        duration: action
          ? ACTION_DURATION_MS
          : BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS,
        render: () => <ToastMessage message={message} action={action} onClose={closeAll} />,
      });
    },
    [show, closeAll],
  );
  return <ShowToastContext value={showToast}>{children}</ShowToastContext>;
}

const styles = StyleSheet.create({
  wrapper: { pointerEvents: 'box-none' },
});

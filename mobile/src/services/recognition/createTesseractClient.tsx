import type { RecognizedPage } from '@mafhoom/ocr/types';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import TesseractWebView, { type TesseractResponse } from './TesseractWebView';

/** Covers the start of the WebView and of the engine on a slow phone, and the page's time budget. */
export const RECOGNITION_TIMEOUT_MS = 45_000;

export interface TesseractClient {
  /** Takes one image at a time. Rejects on an error, a timeout, or a WebView that is killed twice. */
  recognizeImage(dataUrl: string): Promise<RecognizedPage>;
  Host: ComponentType;
}

type Outcome = TesseractResponse | { kind: 'killed'; errorMessage: string };

interface ClientState {
  /** A new key creates a new WebView: Android cannot reuse one whose process is gone. */
  webViewKey: number;
  isWebViewMounted: boolean;
  request: { id: number; dataUrl: string; resolve: (outcome: Outcome) => void } | null;
}

export function createTesseractClient(): TesseractClient {
  const store = createStore<ClientState>(() => ({
    webViewKey: 0,
    isWebViewMounted: true,
    request: null,
  }));
  let nextRequestId = 0;

  /** The next request mounts it again; under memory pressure an idle one would be killed again. */
  function unmountWebView(outcome: Outcome): void {
    const { webViewKey, request } = store.getState();
    store.setState({ webViewKey: webViewKey + 1, isWebViewMounted: false });
    request?.resolve(outcome);
  }

  function handleProcessExit(): void {
    unmountWebView({ kind: 'killed', errorMessage: 'the WebView process was terminated' });
  }

  function handleTimeout(): void {
    unmountWebView({ kind: 'failed', errorMessage: `timeout after ${RECOGNITION_TIMEOUT_MS} ms` });
  }

  async function handleResponse(requestId: number, response: TesseractResponse): Promise<void> {
    const { request } = store.getState();
    if (request?.id === requestId) request.resolve(response);
  }

  async function sendRequest(dataUrl: string): Promise<Outcome> {
    const timeout = setTimeout(handleTimeout, RECOGNITION_TIMEOUT_MS);
    const outcome = await new Promise<Outcome>((resolve) =>
      store.setState({
        isWebViewMounted: true,
        request: { id: nextRequestId++, dataUrl, resolve },
      }),
    );
    clearTimeout(timeout);
    store.setState({ request: null });
    return outcome;
  }

  function Host(): ReactNode {
    const { webViewKey, isWebViewMounted, request } = useStore(store);
    if (!isWebViewMounted) return null;
    return (
      <View aria-hidden style={styles.host}>
        <TesseractWebView
          key={webViewKey}
          requestId={request?.id ?? null}
          getDataUrl={async () => request?.dataUrl ?? ''}
          onResponse={handleResponse}
          dom={{
            onContentProcessDidTerminate: handleProcessExit,
            onRenderProcessGone: handleProcessExit,
          }}
        />
      </View>
    );
  }

  return {
    Host,
    async recognizeImage(dataUrl) {
      let outcome = await sendRequest(dataUrl);
      if (outcome.kind === 'killed') outcome = await sendRequest(dataUrl);
      if (outcome.kind === 'recognized') return outcome.page;
      throw new Error(`Tesseract recognition failed: ${outcome.errorMessage}`);
    },
  };
}

const styles = StyleSheet.create({
  host: { position: 'absolute', width: 1, height: 1, pointerEvents: 'none' },
});

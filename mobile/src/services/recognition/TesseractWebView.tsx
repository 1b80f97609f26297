'use dom';

import { createWorkerRecognizer } from '@mafhoom/ocr/browser/createWorkerRecognizer';
import type { RecognizedPage } from '@mafhoom/ocr/types';
import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useState } from 'react';

export type TesseractResponse =
  { kind: 'recognized'; page: RecognizedPage } | { kind: 'failed'; errorMessage: string };

interface TesseractWebViewProps {
  /** Each new value starts one recognition. */
  requestId: number | null;
  /** A function, because Expo sends every other prop to the WebView again on each render. */
  getDataUrl: () => Promise<string>;
  onResponse: (requestId: number, response: TesseractResponse) => Promise<void>;
  dom?: DOMProps;
}

/** Runs in a WebView, because Hermes has neither WebAssembly nor workers. */
export default function TesseractWebView({
  requestId,
  getDataUrl,
  onResponse,
}: TesseractWebViewProps): null {
  const [recognizer] = useState(createWorkerRecognizer);

  const handleRequest = useEffectEvent(async (id: number) => {
    try {
      const page = await recognizer.recognizeImage(await getDataUrl());
      await onResponse(id, { kind: 'recognized', page });
    } catch (error) {
      await onResponse(id, { kind: 'failed', errorMessage: String(error) });
    }
  });

  useEffect(() => {
    if (requestId !== null) void handleRequest(requestId);
  }, [requestId]);

  useEffect(() => () => recognizer.terminate(), [recognizer]);

  return null;
}

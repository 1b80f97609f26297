import type { TranslateRequest } from '@mafhoom/common/api';
import { useEffect, useMemo, useState } from 'react';
import type { TranslationResult } from '../../services/translation/textTranslator';
import { useIsOnline, useStores } from '../../state/storeHooks';

export type TranslationRequestState =
  | { kind: 'translating' }
  | { kind: 'translated'; result: TranslationResult }
  | { kind: 'failed'; retry: () => void };

/** Translates `request` while mounted. A change of the request or of the connection starts again. */
export function useTranslationRequest(
  { text, source, target }: TranslateRequest,
  { canSwitchTarget = false } = {},
): TranslationRequestState {
  const { translator } = useStores();
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const attempt = useMemo(
    () => ({ request: { text, source, target }, isOnline, retryCount }),
    [text, source, target, isOnline, retryCount],
  );
  const [outcome, setOutcome] = useState<{
    attempt: typeof attempt;
    result: TranslationResult | null;
  }>();

  useEffect(() => {
    const controller = new AbortController();
    void translator
      .translateText(attempt.request, { signal: controller.signal, canSwitchTarget })
      .catch(() => null)
      .then((result) => {
        if (!controller.signal.aborted) setOutcome({ attempt, result });
      });
    return () => controller.abort();
  }, [translator, attempt, canSwitchTarget]);

  if (outcome?.attempt !== attempt) return { kind: 'translating' };
  return outcome.result
    ? { kind: 'translated', result: outcome.result }
    : { kind: 'failed', retry: () => setRetryCount(retryCount + 1) };
}

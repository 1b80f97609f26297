import { AUTO_DETECT } from '@mafhoom/common/api';
import { getPartnerLanguage, isArabicOrEnglish } from '@mafhoom/common/languages';
import { useEffect, useMemo, useState } from 'react';
import { useIsOnline, useStores } from '../../../state/storeHooks';
import type { PageSection } from './pageSections';
import { createPhotoResult, type PhotoResult } from './photoResult';
import { translatePageText, type PageTextRequest } from './translatePageText';

export type SectionStatus =
  | { kind: 'recognizing' | 'no-text' | 'translating' }
  | { kind: 'failed'; attempt: object }
  | PhotoResult;

export interface SectionTranslations {
  /** One status per section. */
  statuses: SectionStatus[];
  retryFailedSections(): void;
}

const TRANSLATING: SectionStatus = { kind: 'translating' };

function getRequestKey({ text, target, pickedSource }: PageTextRequest): string {
  return `${pickedSource}>${target}:${text}`;
}

export function isPending({ kind }: SectionStatus): boolean {
  return kind === 'recognizing' || kind === 'translating';
}

/**
 * Translates `sections` one after another while mounted, and saves each result to the history.
 * If all of them are already in an Arabic or English `preferredTarget`, they go into the other.
 */
export function useSectionTranslations(
  sections: readonly PageSection[],
  preferredTarget: string,
): SectionTranslations {
  const { history, translator } = useStores();
  const isOnline = useIsOnline();
  const [outcomes, setOutcomes] = useState<ReadonlyMap<string, SectionStatus>>(new Map());
  const [retryCount, setRetryCount] = useState(0);
  // A retry or a change of the connection makes the failures of earlier attempts pending again.
  const attempt = useMemo(() => ({ isOnline, retryCount }), [isOnline, retryCount]);

  function getStatus({ text, page }: PageSection, target: string): SectionStatus {
    if (text === '') {
      return { kind: page.recognition.kind === 'recognizing' ? 'recognizing' : 'no-text' };
    }
    const outcome = outcomes.get(getRequestKey({ text, target, pickedSource: page.pickedSource }));
    const isStale = outcome?.kind === 'failed' && outcome.attempt !== attempt;
    return !outcome || isStale ? TRANSLATING : outcome;
  }

  const preferredStatuses = sections.map((section) => getStatus(section, preferredTarget));
  const canSwitchTarget =
    isArabicOrEnglish(preferredTarget) &&
    preferredStatuses.every(
      (status) => isPending(status) || status.kind === 'unchanged' || status.kind === 'no-text',
    );
  const isTargetUndecided = canSwitchTarget && preferredStatuses.some(isPending);
  const target =
    canSwitchTarget && !isTargetUndecided ? getPartnerLanguage(preferredTarget) : preferredTarget;
  const statuses = sections.map((section) => getStatus(section, target));
  const nextSection = sections.find((_, index) => statuses[index] === TRANSLATING);
  const nextText = nextSection?.text;
  const pickedSource = nextSection?.page.pickedSource ?? null;

  useEffect(() => {
    if (nextText === undefined) return;
    const request = { text: nextText, target, pickedSource };
    const controller = new AbortController();
    void translatePageText(translator, request, controller.signal)
      .then((result) => {
        const source = result.source === pickedSource ? pickedSource : AUTO_DETECT;
        return createPhotoResult({ text: nextText, source }, result, result.languages);
      })
      .catch((): SectionStatus => ({ kind: 'failed', attempt }))
      .then((status) => {
        if (controller.signal.aborted) return;
        if (status.kind === 'translated') history.getState().saveTranslation(status.translation);
        setOutcomes((previous) => new Map(previous).set(getRequestKey(request), status));
      });
    return () => controller.abort();
  }, [attempt, history, nextText, pickedSource, target, translator]);

  return {
    statuses: statuses.map((status) =>
      isTargetUndecided && status.kind === 'unchanged' ? TRANSLATING : status,
    ),
    retryFailedSections: () => setRetryCount(retryCount + 1),
  };
}

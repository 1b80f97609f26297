import { useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { SearchField } from '../controls/SearchField';

/** Two frames, in which the field paints before the rows render. */
export const QUERY_DEBOUNCE_MS = 32;

/**
 * Shows a keystroke at once and debounces `onChangeQuery`. A transition cannot replace the timer:
 * FlashList changes its layout state while rendering, and throws after an interrupted render.
 */
export function ListSearchField({
  query,
  onChangeQuery,
  ...fieldProps
}: ComponentProps<typeof SearchField>): ReactNode {
  const [pendingQuery, setPendingQuery] = useState<string | null>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function changeQuery(newQuery: string): void {
    setPendingQuery(newQuery);
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => {
      setPendingQuery(null);
      onChangeQuery(newQuery);
    }, QUERY_DEBOUNCE_MS);
  }

  return <SearchField {...fieldProps} query={pendingQuery ?? query} onChangeQuery={changeQuery} />;
}

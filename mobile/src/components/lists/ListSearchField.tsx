import { startTransition, useOptimistic, type ComponentProps, type ReactNode } from 'react';
import { SearchField } from '../controls/SearchField';

/**
 * Shows a keystroke at once and calls `onChangeQuery` in a transition, so that the next keystroke
 * interrupts the rendering of the rows. `query` must be React state: a store cannot be deferred.
 */
export function ListSearchField({
  query,
  onChangeQuery,
  ...fieldProps
}: ComponentProps<typeof SearchField>): ReactNode {
  const [typedQuery, setTypedQuery] = useOptimistic(query);

  function changeQuery(newQuery: string): void {
    startTransition(() => {
      setTypedQuery(newQuery);
      onChangeQuery(newQuery);
    });
  }

  return <SearchField {...fieldProps} query={typedQuery} onChangeQuery={changeQuery} />;
}

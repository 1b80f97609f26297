import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { DetailPlaceholder } from '../../../components/details/DetailPlaceholder';
import { SplitView } from '../../../components/layout/SplitView';
import { GroupedList } from '../../../components/lists/GroupedList';
import { useDetailSelection } from '../../../components/lists/useDetailSelection';
import type { FavouriteItem, KindFilter } from '../logic/resolveFavourites';
import { FavouriteDetail } from './FavouriteDetail';
import { FavouriteRow } from './FavouriteRow';
import { NoFavourites } from './NoFavourites';

const KIND_FILTERS: readonly KindFilter[] = ['all', 'translation', 'phrase', 'word'];

export function FavouritesBrowser({ items }: { items: readonly FavouriteItem[] }): ReactNode {
  const { t } = useTranslation();
  const [kindFilter, setKindFilter] = useState<KindFilter>('all');
  const sections = useMemo(
    () => [{ items: items.filter(({ kind }) => kindFilter === 'all' || kind === kindFilter) }],
    [items, kindFilter],
  );
  const { selectedItem, selectItem } = useDetailSelection(sections[0].items);
  const renderItem = useCallback(
    (item: FavouriteItem, isSelected: boolean) => (
      <FavouriteRow item={item} isSelected={isSelected} onSelect={selectItem} />
    ),
    [selectItem],
  );

  const toolbar = (
    <SegmentedControl
      label={t('favourites.kindFilter')}
      options={KIND_FILTERS.map((value) => ({ value, label: t(`favourites.${value}Filter`) }))}
      value={kindFilter}
      onChange={setKindFilter}
    />
  );
  return (
    <SplitView
      primaryPane="list"
      list={
        <GroupedList
          toolbar={toolbar}
          sections={sections}
          renderItem={renderItem}
          selectedId={selectedItem?.id}
          filterKey={kindFilter}
          emptyState={<NoFavourites kindFilter={kindFilter} />}
        />
      }
      detail={
        selectedItem ? (
          <FavouriteDetail key={selectedItem.id} item={selectedItem} />
        ) : (
          <DetailPlaceholder icon="star-outline" />
        )
      }
    />
  );
}

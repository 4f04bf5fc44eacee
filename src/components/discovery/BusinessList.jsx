import {useEffect, useRef} from 'react';

import {BusinessCard, BusinessListSkeleton} from './BusinessCard';
import {FilterButton} from './FilterButton';
import {SORT_OPTIONS} from './sortOptions';
import {PaginatedList} from '../PaginatedList';
import {SectionHeader} from '../SectionHeader';

function renderCard({item}) {
  return <BusinessCard business={item} />;
}

/** The cards that `query` found for `search`, under `header`, the sort order and the filter button. */
export function BusinessList({query, search, header, emptyState}) {
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [search.category, search.q]);

  return (
    <PaginatedList
      ref={listRef}
      query={query}
      renderItem={renderCard}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <>
          {header}
          <SectionHeader title={SORT_OPTIONS[search.sort].title}>
            <FilterButton filters={search} />
          </SectionHeader>
        </>
      }
      skeleton={<BusinessListSkeleton />}
      emptyState={emptyState}
    />
  );
}

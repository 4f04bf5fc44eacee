import {useState} from 'react';

import {TrendingGrid, TrendingGridSkeleton} from './TrendingGrid';
import {CategoryChips} from '../../components/CategoryChips';
import {LocationBoundary} from '../../components/discovery/LocationBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';

export function TrendingLooksScreen({route}) {
  const [category, setCategory] = useState(route.params?.category ?? null);
  return (
    <Screen>
      <ScreenHeader title="Trending near you" />
      <CategoryChips
        allLabel="All"
        category={category}
        onChange={setCategory}
      />
      <LocationBoundary skeleton={<TrendingGridSkeleton />}>
        {filters => (
          <TrendingGrid key={category} search={{...filters, category}} />
        )}
      </LocationBoundary>
    </Screen>
  );
}

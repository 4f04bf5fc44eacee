import {useState} from 'react';

import {DiscoverList} from './DiscoverList';
import {DiscoverMap} from './DiscoverMap';
import {DiscoverSkeleton} from './DiscoverSkeleton';
import {SearchButton} from './SearchButton';
import {ActivityButton} from '../../components/ActivityButton';
import {CategoryChips} from '../../components/CategoryChips';
import {LocationBoundary} from '../../components/discovery/LocationBoundary';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Wordmark} from '../../components/Wordmark';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useDiscoveryFilters} from '../../queries/discoveryPreferences';

export function DiscoverScreen() {
  const [category, setCategory] = useState(null);
  const [isMapVisible, setIsMapVisible] = useState(false);
  const hasLocation = Boolean(useDiscoveryFilters().filters?.location);
  const Results = isMapVisible ? DiscoverMap : DiscoverList;
  // In a short window, the map needs that height to show a pin above its card.
  const isSearchHidden = useIsShortWindow() && isMapVisible;

  return (
    <Screen>
      <ScreenHeader
        left={
          hasLocation && (
            <IconButton
              icon={isMapVisible ? 'list-outline' : 'map-outline'}
              label={isMapVisible ? 'Show list' : 'Show map'}
              onPress={() => setIsMapVisible(!isMapVisible)}
            />
          )
        }
        right={<ActivityButton />}>
        <Wordmark />
      </ScreenHeader>
      <LocationBoundary skeleton={<DiscoverSkeleton />}>
        {filters => (
          <>
            {!isSearchHidden && <SearchButton />}
            <CategoryChips
              allLabel="All"
              category={category}
              onChange={setCategory}
            />
            <Results search={{...filters, category}} />
          </>
        )}
      </LocationBoundary>
    </Screen>
  );
}

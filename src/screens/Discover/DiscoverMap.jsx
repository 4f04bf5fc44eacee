import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {clusterPositions} from './clusterPositions';
import {calculateKmPerPoint} from './mapAreas';
import {MapCard} from './MapCard';
import {MapControls} from './MapControls';
import {buildMarkers, estimatePinSize} from './mapMarkers';
import {MapStatus} from './MapStatus';
import {useMapCamera} from './useMapCamera';
import LIMITS from '../../api/limits.json';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {usePlatform} from '../../platform/PlatformContext';
import {useNearbyBusinessesQuery} from '../../queries/discovery';
import {createThemedStyles, SPACING} from '../../theme';

// Google's terms require its logo, at the bottom left, to stay visible.
const MAP_LOGO_CLEARANCE = 36;
const PIN_CLEARANCE = 28;

export function DiscoverMap({search}) {
  const styles = useStyles();
  const {Map} = usePlatform();
  const query = useNearbyBusinessesQuery({
    ...search,
    sort: 'distance',
    limit: LIMITS.maxPageSize,
  });
  useRefetchOnFocus(query);
  const camera = useMapCamera(search, query.data);
  const [mapSize, setMapSize] = useState(null);
  const [cardHeight, setCardHeight] = useState(0);
  const [selectedId, setSelectedId] = useState(null);
  const {lat, lng} = search.location;
  useEffect(() => setSelectedId(null), [lat, lng, search.category]);

  const businesses = query.data ?? [];
  const selectedBusiness = businesses.find(({id}) => id === selectedId);
  const clusters = mapSize
    ? clusterPositions(businesses, {
        kmPerPoint: calculateKmPerPoint(camera.visibleArea.radiusKm, mapSize),
        pinSize: estimatePinSize(businesses),
      })
    : [];
  const selectedCluster = clusters.find(cluster =>
    cluster.includes(selectedBusiness),
  );

  const movePinAboveCard = useEffectEvent(() => {
    if (selectedCluster) {
      const cardY = mapSize.height - MAP_LOGO_CLEARANCE - cardHeight;
      camera.revealPosition(selectedCluster[0], {
        mapSize,
        maxY: cardY - PIN_CLEARANCE,
      });
    }
  });
  useEffect(() => movePinAboveCard(), [selectedId, mapSize, cardHeight]);

  function handleLayout({nativeEvent: {layout}}) {
    // A screen behind another one has no size.
    if (layout.height > 0) {
      setMapSize(layout);
    }
  }

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <Map
        {...camera.mapProps}
        markers={buildMarkers({
          clusters,
          location: search.location,
          selectedId,
          onSelect: setSelectedId,
        })}
        style={StyleSheet.absoluteFill}
        onPress={() => setSelectedId(null)}
      />
      <View style={[styles.overlay, styles.topOverlay]}>
        <MapControls search={search} camera={camera} />
      </View>
      <View
        style={[styles.overlay, styles.bottomOverlay]}
        onLayout={event => setCardHeight(event.nativeEvent.layout.height)}>
        {selectedBusiness ? (
          <MapCard
            business={selectedBusiness}
            cluster={selectedCluster}
            onSelect={setSelectedId}
            onClose={() => setSelectedId(null)}
          />
        ) : (
          <MapStatus query={query} radiusKm={search.radiusKm} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {flex: 1, backgroundColor: colors.surface},
  overlay: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  topOverlay: {top: SPACING.md},
  bottomOverlay: {bottom: MAP_LOGO_CLEARANCE},
}));

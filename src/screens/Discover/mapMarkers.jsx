import {View} from 'react-native';

import {formatCardPrice} from '../../components/discovery/businessText';
import {Text} from '../../components/Text';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
} from '../../theme';

// A pin's size in points, with its "+2" and a margin, and without its price.
const PIN_HEIGHT = 38;
const PIN_BASE_WIDTH = 44;
const PRICE_CHARACTER_WIDTH = 9;

/** The size of the largest pin that `businesses` can have. */
export function estimatePinSize(businesses) {
  const characterCount = Math.max(
    0,
    ...businesses.map(business => formatCardPrice(business).length),
  );
  return {
    width: PIN_BASE_WIDTH + characterCount * PRICE_CHARACTER_WIDTH,
    height: PIN_HEIGHT,
  };
}

function PricePin({priceText, otherCount, isSelected}) {
  const styles = useStyles();
  const textProps = {
    color: isSelected ? 'actionText' : 'onMedia',
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  };
  return (
    <View collapsable={false} style={styles.touchTarget}>
      <View style={[styles.pin, isSelected && styles.selectedPin]}>
        <Text variant="small" weight="bold" {...textProps}>
          {priceText}
        </Text>
        {otherCount > 0 && (
          <Text variant="caption" {...textProps}>
            +{otherCount}
          </Text>
        )}
      </View>
    </View>
  );
}

function DeviceDot() {
  return <View style={useStyles().deviceDot} />;
}

/** A pin for each cluster, with the price of its selected or first business, and a dot at the phone's position. */
export function buildMarkers({clusters, location, selectedId, onSelect}) {
  const markers = clusters.map(cluster => {
    const [{id, lat, lng}] = cluster;
    const business =
      cluster.find(member => member.id === selectedId) ?? cluster[0];
    const priceText = formatCardPrice(business);
    const otherCount = cluster.length - 1;
    const isSelected = business.id === selectedId;
    const labelSuffix = otherCount > 0 ? `, and ${otherCount} more` : '';
    return {
      id,
      lat,
      lng,
      label: `${business.name}, from ${priceText}${labelSuffix}`,
      content: (
        <PricePin
          priceText={priceText}
          otherCount={otherCount}
          isSelected={isSelected}
        />
      ),
      anchorY: 0.5,
      isSelected,
      zIndex: isSelected ? 2 : 1,
      onPress: () => onSelect(business.id),
    };
  });
  const deviceMarker = {
    id: 'device',
    lat: location.lat,
    lng: location.lng,
    label: 'Your location',
    content: <DeviceDot />,
    anchorY: 0.5,
    zIndex: 0,
  };
  return location.source === 'device' ? [deviceMarker, ...markers] : markers;
}

// Borders, not shadows: Google Maps crops a marker to its own bounds.
const useStyles = createThemedStyles(colors => ({
  touchTarget: {justifyContent: 'center', minHeight: TOUCH_TARGET},
  pin: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderWidth: 2,
    borderColor: colors.onMedia,
    borderRadius: RADIUS.full,
    backgroundColor: colors.ribbon,
  },
  selectedPin: {borderColor: colors.actionText, backgroundColor: colors.action},
  deviceDot: {
    width: 22,
    height: 22,
    borderWidth: 4,
    borderColor: colors.onMedia,
    borderRadius: RADIUS.full,
    backgroundColor: colors.brandHighlight,
  },
}));

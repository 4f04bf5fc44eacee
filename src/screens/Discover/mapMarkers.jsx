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

function PricePin({priceText, isSelected}) {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.touchTarget}>
      <View style={[styles.pin, isSelected && styles.selectedPin]}>
        <Text
          variant="small"
          weight="bold"
          color={isSelected ? 'actionText' : 'onMedia'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {priceText}
        </Text>
      </View>
    </View>
  );
}

function DeviceDot() {
  return <View style={useStyles().deviceDot} />;
}

/** A price pin for each business, earlier ones on top, and a dot at the phone's position. */
export function buildMarkers({businesses, location, selectedId, onSelect}) {
  const markers = businesses.map((business, index) => {
    const {id, name, lat, lng} = business;
    const priceText = formatCardPrice(business);
    const isSelected = id === selectedId;
    return {
      id,
      lat,
      lng,
      label: `${name}, from ${priceText}`,
      content: <PricePin priceText={priceText} isSelected={isSelected} />,
      anchorY: 0.5,
      isSelected,
      zIndex: businesses.length + (isSelected ? 1 : -index),
      onPress: () => onSelect(id),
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
    alignItems: 'center',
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

import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {usePlatform} from '../platform/PlatformContext';
import {createThemedStyles, RADIUS, useColors} from '../theme';

const VISIBLE_RADIUS_KM = 0.3;

function AddressPin() {
  const colors = useColors();
  return (
    <Svg width={44} height={48}>
      <Path
        d="M22 47C12 35 6 27 6 18a16 16 0 0 1 32 0c0 9-6 17-16 29Z"
        fill={colors.ribbon}
        stroke={colors.onMedia}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={22} cy={18} r={6} fill={colors.action} />
    </Svg>
  );
}

/**
 * A map with one pin. With `onChange({lat, lng})`, dragging the pin or tapping
 * the map moves it. Without, the map is a picture that lets touches through.
 */
export function AddressPinMap({lat, lng, style, onChange}) {
  const styles = useStyles();
  const {Map} = usePlatform();
  const mapRef = useRef(null);
  const visiblePositionRef = useRef({lat, lng});
  const isEditable = Boolean(onChange);

  // A new address recentres the map. A position that the user chose on it does not.
  useEffect(() => {
    const visiblePosition = visiblePositionRef.current;
    if (visiblePosition.lat !== lat || visiblePosition.lng !== lng) {
      visiblePositionRef.current = {lat, lng};
      mapRef.current?.showArea({lat, lng, radiusKm: VISIBLE_RADIUS_KM});
    }
  }, [lat, lng]);

  function movePin(position) {
    visiblePositionRef.current = position;
    onChange(position);
  }

  const marker = {
    id: 'address',
    lat,
    lng,
    label: 'Address pin',
    content: <AddressPin />,
    onDragEnd: isEditable ? movePin : undefined,
  };
  return (
    <View style={[styles.frame, !isEditable && styles.readOnly, style]}>
      <Map
        ref={mapRef}
        initialArea={{lat, lng, radiusKm: VISIBLE_RADIUS_KM}}
        markers={[marker]}
        isInteractive={isEditable}
        style={StyleSheet.absoluteFill}
        onPress={marker.onDragEnd}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    height: 240,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  readOnly: {height: 160, pointerEvents: 'none'},
}));

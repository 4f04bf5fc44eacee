import {DARK_COLORS} from '../../theme';

// Google's own business icons would compete with the markers.
export const LIGHT_MAP_STYLE = [
  {featureType: 'poi', elementType: 'labels', stylers: [{visibility: 'off'}]},
  {
    featureType: 'road',
    elementType: 'labels.icon',
    stylers: [{visibility: 'off'}],
  },
];

const DARK_COLOR_RULES = [
  ['all', 'geometry', 'surface'],
  ['all', 'labels.text.fill', 'textMuted'],
  ['all', 'labels.text.stroke', 'background'],
  ['poi.park', 'geometry', 'divider'],
  ['road', 'geometry.fill', 'border'],
  ['water', 'geometry', 'brandSurface'],
];

export const DARK_MAP_STYLE = [
  ...DARK_COLOR_RULES.map(([featureType, elementType, colorName]) => ({
    featureType,
    elementType,
    stylers: [{color: DARK_COLORS[colorName]}],
  })),
  ...LIGHT_MAP_STYLE,
];

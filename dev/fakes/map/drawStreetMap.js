import {
  DISTRICTS,
  HIGHWAYS,
  LABELS,
  MANHATTAN,
  PARK_OUTLINES,
  WATER_OUTLINES,
} from './newYorkFeatures';
import {FONTS} from '../../../src/theme';

const LIGHT_PALETTE = {
  land: '#EEEDE9',
  street: '#FFFFFF',
  highway: '#FBE3A1',
  park: '#CBE8CC',
  water: '#ADDDEA',
  label: '#6B7476',
};
const DARK_PALETTE = {
  land: '#1D2424',
  street: '#2F3939',
  highway: '#55533B',
  park: '#1C3A2C',
  water: '#0C2F3A',
  label: '#93A0A0',
};

const STREET_SPACING_KM = 0.085;
const AVENUE_SPACING_KM = 0.2;
const STREET_WIDTH_KM = 0.014;
const MIN_STREET_SPACING_PX = 7;
const MAIN_ROAD_INTERVAL = 6;
const LABEL_CLEARANCE = {x: 100, y: 28};

function buildPath({projection}, positions) {
  const path = new Path2D();
  positions.map(projection.getPoint).forEach(({x, y}) => path.lineTo(x, y));
  return path;
}

function fillPath({context}, path, color) {
  context.fillStyle = color;
  context.fill(path);
}

function strokeRoad({context, projection}, path, {color, widthFactor}) {
  context.strokeStyle = color;
  context.lineWidth =
    widthFactor * Math.max(1, STREET_WIDTH_KM * projection.pixelsPerKm);
  context.stroke(path);
}

/** The grid lines within `extent` pixels of `center`, along one axis. */
function listGridLines({center, extent, spacing}) {
  const firstIndex = Math.floor((center - extent) / spacing);
  return Array.from({length: (2 * extent) / spacing + 2}, (_, index) => ({
    offset: (firstIndex + index) * spacing - center,
    isMainRoad: (firstIndex + index) % MAIN_ROAD_INTERVAL === 0,
  }));
}

/** Fills the clip region with streets. Zooming out drops every second one. */
function drawStreetGrid(scene, {origin, bearingDegrees}) {
  const {context, projection, palette} = scene;
  const {width, height, pixelsPerKm} = projection;
  const densityRatio =
    MIN_STREET_SPACING_PX / (STREET_SPACING_KM * pixelsPerKm);
  const scale =
    pixelsPerKm * 2 ** Math.max(0, Math.ceil(Math.log2(densityRatio)));
  const extent = Math.hypot(width, height) / 2;
  const {x, y} = projection.getPoint(origin);
  const center = new DOMMatrix()
    .rotate(-bearingDegrees)
    .transformPoint({x: width / 2 - x, y: height / 2 - y});

  context.save();
  context.translate(width / 2, height / 2);
  context.rotate((bearingDegrees * Math.PI) / 180);
  for (const axis of [
    {center: center.x, spacing: AVENUE_SPACING_KM * scale},
    {center: center.y, spacing: STREET_SPACING_KM * scale},
  ]) {
    for (const {offset, isMainRoad} of listGridLines({...axis, extent})) {
      strokeRoad(scene, new Path2D(`M${offset} ${-extent}V${extent}`), {
        color: palette.street,
        widthFactor: isMainRoad ? 1.8 : 1,
      });
    }
    context.rotate(Math.PI / 2);
  }
  context.restore();
}

function drawDistrict(scene, {outline, bearingDegrees}) {
  const {context, palette} = scene;
  const path = buildPath(scene, outline);
  path.closePath();
  context.save();
  context.clip(path);
  fillPath(scene, path, palette.land);
  drawStreetGrid(scene, {origin: outline[0], bearingDegrees});
  context.restore();
  strokeRoad(scene, path, {color: palette.street, widthFactor: 2.2});
}

function drawLabels({context, projection, palette}) {
  Object.assign(context, {
    font: `10px ${FONTS.semibold}`,
    letterSpacing: '1px',
    textAlign: 'center',
    fillStyle: palette.label,
    strokeStyle: palette.land,
    lineWidth: 4,
  });
  const drawnPoints = [];
  for (const {name, position} of LABELS) {
    const {x, y} = projection.getPoint(position);
    const isOverlapping = drawnPoints.some(
      point =>
        Math.abs(point.x - x) < LABEL_CLEARANCE.x &&
        Math.abs(point.y - y) < LABEL_CLEARANCE.y,
    );
    if (!isOverlapping) {
      drawnPoints.push({x, y});
      context.strokeText(name.toUpperCase(), x, y);
      context.fillText(name.toUpperCase(), x, y);
    }
  }
}

/** Draws New York, and a plain street grid everywhere else. */
export function drawStreetMap(canvas, {projection, isDarkTheme}) {
  const {width, height, center} = projection;
  const palette = isDarkTheme ? DARK_PALETTE : LIGHT_PALETTE;
  canvas.width = width * devicePixelRatio;
  canvas.height = height * devicePixelRatio;
  const context = canvas.getContext('2d');
  context.scale(devicePixelRatio, devicePixelRatio);
  context.lineJoin = 'round';
  const scene = {context, projection, palette};

  context.fillStyle = palette.land;
  context.fillRect(0, 0, width, height);
  drawStreetGrid(scene, {
    origin: {lat: Math.round(center.lat), lng: Math.round(center.lng)},
    bearingDegrees: -20,
  });
  DISTRICTS.forEach(district => drawDistrict(scene, district));
  for (const outline of WATER_OUTLINES) {
    fillPath(scene, buildPath(scene, outline), palette.water);
  }
  drawDistrict(scene, MANHATTAN);
  for (const outline of PARK_OUTLINES) {
    fillPath(scene, buildPath(scene, outline), palette.park);
  }
  for (const highway of HIGHWAYS) {
    strokeRoad(scene, buildPath(scene, highway), {
      color: palette.highway,
      widthFactor: 2.8,
    });
  }
  drawLabels(scene);
}

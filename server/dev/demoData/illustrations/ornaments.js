import {COLORS} from './palettes.js';
import {
  applyTransform,
  drawArch,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  positionShape,
  repeatAlongCurve,
  repeatAroundOrigin,
  repeatShape,
} from './shapes.js';

export function drawSparkle([x, y, radius], color = COLORS.white) {
  return positionShape(
    {x, y, scale: radius / 10},
    drawPath('M0 -10Q1 -1 10 0Q1 1 0 10Q-1 1 -10 0Q-1 -1 0 -10Z', color),
  );
}

export function drawFlower([x, y, radius], color = COLORS.white) {
  return positionShape({x, y, scale: radius / 10}, [
    repeatAroundOrigin(6, drawEllipse([0, -6, 3, 4.4], color)),
    drawCircle([0, 0, 2.8], COLORS.gold),
  ]);
}

/** Draws a leafy stem, 230 units tall, that grows up from `position`. */
export function drawSprig(position, colors = [COLORS.teal, COLORS.jade]) {
  return positionShape(position, [
    drawLine('M0 0C6 -60 4 -120 -6 -180', colors[0], 3.5),
    repeatAlongCurve(
      [3, -40, 6, -90, 2, -130, -6, -180],
      7,
      (index, progress) =>
        applyTransform(
          `rotate(${progress === 1 ? 0 : (-1) ** index * 44})`,
          drawPath('M0 0Q26 -22 60 0Q26 22 0 0Z', colors[index % 2]),
        ),
    ),
  ]);
}

const BACKDROP_PATTERNS = {
  circle: color => drawCircle([200, 228, 174], color),
  arch: color => drawArch([40, 40, 320, 460], color),
  rays: color =>
    positionShape(
      {x: 200, y: 240},
      repeatAroundOrigin(14, drawPath('M0 0L-42 -380H42Z', color, 0.7)),
    ),
  scallop: color =>
    positionShape({x: 200, y: 232}, [
      drawCircle([0, 0, 150], color),
      repeatAroundOrigin(12, drawCircle([0, -138, 44], color)),
    ]),
  stripes: color =>
    repeatShape(5, index =>
      drawRect([20 + index * 80, 0, 40, 500], color, 0.6),
    ),
};

export function drawBackdrop({backdrop, pattern = 'circle'}) {
  return [
    drawRect([0, 0, 400, 500], backdrop.base),
    BACKDROP_PATTERNS[pattern](backdrop.shape),
    drawSparkle([356, 78, 17]),
    drawSparkle([42, 136, 11]),
  ];
}

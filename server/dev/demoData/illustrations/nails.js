import {drawBackdrop, drawFlower, drawSparkle} from './ornaments.js';
import {COLORS} from './palettes.js';
import {
  applyTransform,
  clipToPath,
  drawLine,
  drawPath,
  drawRect,
  positionShape,
  repeatShape,
} from './shapes.js';

// The origin is the fingertip, and the finger extends along +y.
const NAIL_SHAPES = {
  almond: 'M-17 30C-19 4 -11 -26 0 -28C11 -26 19 4 17 30C15 52 -15 52 -17 30Z',
  coffin: 'M-17 30Q-18 4 -11 -28H11Q18 4 17 30C15 52 -15 52 -17 30Z',
  short: 'M-17 30V12C-17 -8 17 -8 17 12V30C15 52 -15 52 -17 30Z',
};

const NAIL_ART = {
  solid: () => [],
  alternating: (color, index) =>
    index % 2 === 1 && drawRect([-20, -30, 40, 84], color),
  french: color => drawPath('M-20 20Q0 -12 20 20V-30H-20Z', color),
  daisies: color => [
    drawFlower([4, 26, 11], color),
    drawFlower([-4, 0, 8], color),
  ],
  stars: color => [
    drawSparkle([3, 24, 12], color),
    drawSparkle([-2, 0, 7], color),
  ],
  swirls: color => [
    drawLine('M-18 42C20 30 -16 4 16 -14', color, 7),
    drawLine('M-4 50C28 34 0 18 22 2', COLORS.white, 2.5),
  ],
  checks: color =>
    repeatShape(24, index => {
      const row = Math.floor(index / 3);
      return drawRect(
        [(index % 3) * 20 - 30 + (row % 2) * 10, row * 10 - 30, 10, 10],
        color,
      );
    }),
};

function drawNail(
  {accent, secondAccent, shape = 'almond', style = 'solid'},
  index,
) {
  return [
    drawPath(NAIL_SHAPES[shape], accent),
    clipToPath(
      `nail${index}`,
      NAIL_SHAPES[shape],
      NAIL_ART[style](secondAccent, index),
    ),
    drawLine('M-10 30Q-12 18 -9 6', COLORS.white, 3, 0.55),
  ];
}

function drawFinger(options, {index, length, hasRing}) {
  const {skin} = options;
  const outline = `M-29 ${length}C-30 110 -26 70 -24 26C-23 -8 23 -8 24 26C26 70 30 110 29 ${length}`;
  return [
    drawPath(`${outline}q-29 50 -58 0Z`, skin.base),
    drawLine(outline, skin.shade, 2.4),
    drawLine('M-11 112q11 5 22 0M-8 122q8 4 16 0', skin.shade, 2.2),
    hasRing && drawLine('M-28 152Q0 160 28 152', COLORS.gold, 8),
    drawNail(options, index),
  ];
}

const FINGERS = [
  {x: 84, y: 186, angle: -13, length: 156},
  {x: 146, y: 112, angle: -6, length: 206, hasRing: true},
  {x: 218, y: 86, angle: -1, length: 226},
  {x: 292, y: 120, angle: 4, length: 200},
];

export function drawHand(options) {
  const {skin} = options;
  return [
    drawBackdrop(options),
    applyTransform('rotate(-9 200 300) translate(-6 8) scale(.96)', [
      positionShape(
        {x: 378, y: 296, angle: 27},
        drawFinger(options, {index: 4, length: 150}),
      ),
      drawPath(
        'M90.6 344L150 312L307 322C305 350 300 380 311 378L335.7 443C316 480 290 510 284 580H134C130 490 110 430 90.6 344Z',
        skin.base,
      ),
      FINGERS.map((finger, index) =>
        positionShape(finger, drawFinger(options, {...finger, index})),
      ),
    ]),
  ];
}

/** Draws four fingers wrapped around a bottle of the same polish. */
export function drawBottleGrip(options) {
  const tips = [
    [186, 232],
    [160, 284],
    [170, 338],
    [208, 388],
  ];
  return [
    drawBackdrop(options),
    applyTransform('rotate(8 200 280)', [
      drawPath('M134 52Q158 44 182 52L192 176H124Z', COLORS.ink),
      drawLine('M144 66L139 156', COLORS.white, 5, 0.3),
      drawRect([122, 170, 72, 18, 3], COLORS.gold),
      drawRect([70, 186, 176, 246, 40], COLORS.white),
      drawRect([80, 196, 156, 220, 32], options.accent, 0.5),
      drawLine('M100 232V376', COLORS.white, 9, 0.6),
      tips.map(([x, y], index) =>
        positionShape(
          {x, y, angle: -84 - index * 1.5},
          drawFinger(options, {index, length: 320, hasRing: index === 2}),
        ),
      ),
    ]),
  ];
}

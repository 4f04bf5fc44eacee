import {drawSparkle} from './ornaments.js';
import {COLORS} from './palettes.js';
import {
  clipToPath,
  drawCircle,
  drawLine,
  drawPath,
  drawRect,
  positionShape,
  repeatAlongCurve,
  repeatAroundOrigin,
} from './shapes.js';

const OPEN_EYE = 'M76 296C120 216 250 200 322 272C270 336 150 342 76 296Z';

function drawBrow({hair, detail}) {
  return [
    drawPath(
      'M54 152C110 112 220 84 276 96C314 106 346 134 364 164C330 142 300 130 270 130C200 130 124 158 64 184Q50 172 54 152Z',
      hair.root,
    ),
    detail === 'laminated' &&
      repeatAlongCurve(
        [62, 176, 170, 124, 270, 96, 338, 146],
        30,
        (index, progress) =>
          drawLine(
            `M0 0q${2 + progress * 8} -22 ${8 + progress * 14} ${-44 + progress ** 2 * 32}`,
            index % 3 ? hair.root : hair.shine,
            2.6,
          ),
      ),
  ];
}

/** Draws lashes below `curve` for `direction` 1, and above it for -1. */
function drawLashes(curve, direction, count) {
  return repeatAlongCurve(curve, count, (index, progress) => {
    const length = direction * (20 + progress * 30 - (index % 2) * 7);
    return drawPath(
      `M-4 0Q-3 ${length * 0.7} ${4 + progress * 16} ${length}Q3 ${length * 0.5} 4 0Z`,
      COLORS.ink,
    );
  });
}

function drawOpenEye({skin, iris = COLORS.bronze}) {
  return [
    drawLine('M96 246C150 192 250 186 310 232', skin.shade, 3),
    drawPath(OPEN_EYE, COLORS.white),
    clipToPath('eye', OPEN_EYE, [
      drawCircle([202, 268, 58], COLORS.ink),
      drawCircle([202, 268, 54], iris),
      positionShape(
        {x: 202, y: 268},
        repeatAroundOrigin(20, drawLine('M0 34V48', COLORS.ink, 2, 0.2)),
      ),
      drawCircle([202, 268, 28], COLORS.ink),
      drawCircle([221, 254, 10], COLORS.white),
    ]),
    drawLine('M76 296C150 342 270 336 322 272', skin.lip, 3, 0.6),
    repeatAlongCurve(
      [160, 326, 220, 333, 276, 316, 310, 286],
      8,
      (_, progress) =>
        drawPath(`M-2 0Q0 10 5 ${12 + progress * 8}L2 0Z`, COLORS.ink),
    ),
    drawPath(
      'M72 299C114 204 254 190 328 274C250 208 124 224 72 299Z',
      COLORS.ink,
    ),
  ];
}

const STYLES = {
  closed: ({skin, eyeshadow = skin.shade}) => [
    drawPath('M74 284C130 226 260 216 324 274Q190 368 74 284Z', eyeshadow),
    drawPath(
      'M70 280C160 338 250 326 340 258C262 344 150 350 70 280Z',
      COLORS.ink,
    ),
    drawLashes([88, 294, 160, 340, 250, 334, 322, 274], 1, 22),
  ],
  lifted: options => [
    drawOpenEye(options),
    drawLashes([100, 260, 160, 206, 256, 210, 318, 266], -1, 19),
  ],
  winged: options => [
    drawOpenEye(options),
    drawPath(
      'M130 236C190 200 260 216 300 234Q340 232 376 212Q352 254 320 276C264 222 190 216 130 236Z',
      options.accent,
    ),
  ],
};

export function drawEye(options) {
  const {skin, eyeshadow = skin.shade, style} = options;
  return [
    drawRect([0, 0, 400, 500], skin.base),
    drawCircle([300, 540, 150], '#E8584F', 0.2),
    drawPath(
      'M74 286C100 176 270 150 350 236C300 310 160 330 74 286Z',
      eyeshadow,
      0.55,
    ),
    drawBrow(options),
    STYLES[style](options),
    drawSparkle([78, 420, 15]),
    drawSparkle([350, 56, 11]),
  ];
}

import {drawBackdrop, drawFlower, drawSparkle, drawSprig} from './ornaments.js';
import {COLORS} from './palettes.js';
import {
  applyTransform,
  drawLine,
  drawPath,
  drawRect,
  positionShape,
} from './shapes.js';

const LEG =
  'M-40 320C30 240 110 152 158 126C180 114 202 124 210 150C228 210 254 310 278 366C288 388 326 410 356 422C368 427 368 438 354 438H316C298 438 286 432 266 436C244 440 234 428 240 410C245 396 247 384 242 370C228 330 176 292 166 218C134 290 80 400 -40 440Z';

export function drawLegs(options) {
  const {skin, accent, detail} = options;
  return [
    drawBackdrop(options),
    drawSprig({x: 340, y: 430, angle: 2, scale: 1.1}),
    drawRect([0, 428, 400, 72], options.backdrop.shape),
    drawRect([-10, 432, 396, 20, 10], COLORS.white),
    applyTransform(
      'translate(-22 -44) scale(.84 1.1)',
      drawPath(LEG, skin.shade),
    ),
    drawPath(LEG, skin.base),
    drawLine('M196 166C208 210 222 262 240 312', COLORS.white, 5, 0.35),
    drawPath(
      'M0 226L22 204C60 240 90 290 104 340C80 390 60 420 50 438H0Z',
      accent,
    ),
    drawLine('M12 222C48 256 78 304 92 352', COLORS.white, 5, 0.6),
    detail === 'strip'
      ? positionShape({x: 210, y: 252, angle: -21}, [
          drawRect([-14, -48, 28, 92, 13], COLORS.honey),
          drawPath('M-18 -28H18V40L2 56H-18Z', COLORS.white),
          drawPath('M18 40L2 56V40Z', COLORS.silver),
        ])
      : drawLine('M244 374Q262 380 278 366', COLORS.gold, 4),
    drawSparkle([256, 196, 16]),
    drawFlower([124, 420, 18], accent),
  ];
}

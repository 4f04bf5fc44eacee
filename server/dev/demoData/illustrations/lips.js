import {drawSparkle} from './ornaments.js';
import {COLORS} from './palettes.js';
import {
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  mirrorShape,
} from './shapes.js';

/** Draws the lower half of a face. */
export function drawLips({skin, backdrop, lipstick}) {
  return [
    drawRect([0, 0, 400, 500], backdrop.base),
    drawPath('M104 340V440Q100 484 40 500H360Q300 484 296 440V340Z', skin.base),
    drawPath('M104 340V400Q200 500 296 416V340Z', skin.shade),
    drawPath('M0 0V60C6 250 100 420 200 420S394 250 400 60V0Z', skin.base),
    mirrorShape([
      drawEllipse([70, 70, 56, 46], '#E8584F', 0.2),
      drawLine(
        'M162 84C144 104 152 122 170 120Q184 120 200 130',
        skin.shade,
        6,
      ),
    ]),
    drawPath(
      'M96 240C130 226 152 196 176 196Q190 198 200 208Q210 198 224 196C248 196 270 226 304 240C274 292 240 310 200 310S126 292 96 240Z',
      lipstick,
    ),
    drawPath(
      'M96 240C140 244 170 232 200 241C230 232 260 244 304 240C250 268 150 268 96 240Z',
      COLORS.ink,
      0.55,
    ),
    drawPath(
      'M152 241Q178 236 200 242Q222 236 248 241Q200 260 152 241Z',
      COLORS.white,
    ),
    drawLine('M166 281Q190 290 216 286M232 282l8 -3', COLORS.white, 6, 0.45),
    drawCircle([296, 190, 3.5], COLORS.ink, 0.7),
    drawSparkle([268, 272, 14]),
    drawSparkle([356, 400, 15]),
  ];
}

import {drawStrands} from './hairTextures.js';
import {drawFlower, drawSparkle} from './ornaments.js';
import {COLORS} from './palettes.js';
import {
  drawCircle,
  drawLine,
  drawPath,
  drawRect,
  positionShape,
  repeatAlongCurve,
} from './shapes.js';

function drawStud([x, y, radius], metal, gem) {
  return [
    drawCircle([x, y, radius], metal),
    drawCircle([x, y, radius * 0.68], gem),
    drawCircle([x - radius / 4, y - radius / 4, radius / 5], COLORS.white),
  ];
}

/** Draws a hoop that enters the ear at `position` and wraps its rim along +y. */
function drawHoop(position, metal) {
  return positionShape(
    position,
    drawLine('M0 0C-12 8 -12 38 2 40Q10 40 12 30', metal, 6),
  );
}

const JEWELRY = {
  studs: (metal, gem) => [
    drawStud([178, 358, 14], metal, gem),
    drawStud([212, 336, 10], metal, COLORS.white),
    drawStud([238, 306, 8], metal, gem),
    drawSparkle([258, 144, 17], metal),
  ],
  hoops: (metal, gem) => [
    drawHoop({x: 272, y: 146, angle: -112}, metal),
    drawHoop({x: 280, y: 176, angle: -92}, metal),
    drawLine(
      'M178 358C130 376 134 462 190 462C240 462 246 396 208 374',
      metal,
      9,
    ),
    drawStud([216, 330, 8], metal, gem),
  ],
  chain: (metal, gem) => [
    repeatAlongCurve([180, 358, 230, 470, 310, 380, 278, 214], 40, () =>
      drawCircle([0, 0, 3.2], metal),
    ),
    drawStud([180, 358, 12], metal, gem),
    drawStud([278, 212, 9], metal, gem),
    drawFlower([226, 142, 15]),
  ],
  conch: (metal, gem) => [
    drawLine('M212 256C232 280 278 290 286 268Q287 262 280 258', metal, 7),
    drawStud([146, 262, 7], metal, COLORS.white),
    drawLine('M178 358V408', metal, 3),
    drawPath('M178 400C206 432 196 454 178 454S150 432 178 400Z', gem),
    drawStud([178, 358, 9], metal, metal),
  ],
};

export function drawEar({
  skin,
  hair,
  backdrop,
  accent,
  style,
  metal = COLORS.gold,
}) {
  const outline =
    'M126 190C132 120 180 92 226 98C286 106 312 166 296 226C284 274 252 308 230 346C214 378 194 394 170 390C142 384 132 356 130 320';
  return [
    drawRect([0, 0, 400, 500], backdrop.shape),
    drawPath('M0 0H330V300C316 380 326 450 356 500H0Z', skin.base),
    drawPath(
      'M130 340C116 410 70 456 0 476V500H60C110 460 136 410 130 340Z',
      skin.shade,
      0.7,
    ),
    drawPath(
      'M0 0H330C400 80 396 220 360 310C340 360 356 410 376 440C310 420 286 350 284 270L240 130L130 180Q112 210 104 256C84 210 84 160 70 130Q40 100 0 96Z',
      hair.root,
    ),
    drawStrands(
      'M20 60C120 20 290 20 336 150S310 330 340 396M70 96C150 44 276 50 316 150M104 190C104 120 150 80 210 76M170 14C300 10 372 110 356 240',
      hair,
    ),
    positionShape({x: 5, y: 9}, drawPath(outline, skin.shade)),
    drawPath(outline, skin.base),
    drawLine(outline, skin.shade, 3),
    drawLine(
      'M176 226C140 206 160 128 220 124C270 126 284 180 268 228',
      skin.shade,
      8,
    ),
    drawPath(
      'M152 236C180 240 190 206 214 214C244 228 226 276 200 290C184 296 182 320 164 316C148 310 150 294 158 280C166 264 160 252 152 236Z',
      skin.shade,
    ),
    drawPath(
      'M160 250C186 246 190 280 160 286Q168 268 160 250Z',
      COLORS.ink,
      0.3,
    ),
    drawLine('M190 176Q214 172 230 190', skin.shade, 7, 0.7),
    JEWELRY[style](metal, accent),
    drawSparkle([62, 330, 15]),
  ];
}

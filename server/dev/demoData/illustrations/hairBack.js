import {
  defineHairGradient,
  drawBraid,
  drawStrands,
  HAIR_FILL,
} from './hairTextures.js';
import {drawBackdrop, drawFlower} from './ornaments.js';
import {COLORS} from './palettes.js';
import {
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  mirrorShape,
  repeatShape,
} from './shapes.js';

/** Returns the path of a lock. `offset` runs from -1 (left) to 1 (right). */
function buildLockPath(offset, {amplitude, waveCount}) {
  const stepY = (230 - offset ** 2 * 34) / waveCount;
  const stepX = (offset * 26) / waveCount;
  const waves = repeatShape(waveCount, index => {
    const shiftX = stepX + amplitude * (-1) ** index * (index === 0 ? 0.5 : 1);
    return `c0 ${stepY / 2} ${shiftX} ${stepY / 2} ${shiftX} ${stepY}`;
  });
  const sideX = 200 + offset * 80;
  return `M200 88C${200 + offset * 56} 86 ${sideX} 130 ${sideX} 196${waves.join('')}`;
}

function drawLooseHair(hair, wave) {
  return [
    repeatShape(13, (_, progress) =>
      drawLine(buildLockPath(progress * 2 - 1, wave), HAIR_FILL, 30),
    ),
    repeatShape(8, (_, progress) =>
      drawLine(buildLockPath(progress * 1.86 - 0.93, wave), hair.root, 3, 0.3),
    ),
    repeatShape(15, (index, progress) =>
      drawLine(
        buildLockPath(progress * 2 - 1, wave),
        hair.shine,
        index % 3 ? 1.6 : 3.6,
        0.5,
      ),
    ),
  ];
}

function drawGatheredHair({hair, skin}) {
  return [
    mirrorShape([
      drawEllipse([121, 214, 10, 19], skin.base),
      drawCircle([120, 238, 6], COLORS.gold),
    ]),
    drawPath(
      'M200 78C140 78 116 126 118 180C120 236 152 282 200 288C248 282 280 236 282 180C284 126 260 78 200 78Z',
      HAIR_FILL,
    ),
    mirrorShape(
      repeatShape(5, index =>
        drawStrands(
          `M${197 - index * 5} 90C${188 - index * 21} 104 ${186 - index * 21} 214 196 266`,
          hair,
        ),
      ),
    ),
  ];
}

const STYLES = {
  waves: ({hair}) => drawLooseHair(hair, {amplitude: 16, waveCount: 4}),
  sleek: ({hair}) => drawLooseHair(hair, {amplitude: 0, waveCount: 1}),
  crown: ({hair}) => [
    drawLooseHair(hair, {amplitude: 13, waveCount: 7}),
    mirrorShape(
      drawBraid([118, 156, 128, 186, 160, 204, 194, 206], hair, {
        linkCount: 8,
        width: 17,
        endWidth: 34,
      }),
    ),
    drawFlower([200, 206, 22]),
    drawFlower([172, 220, 12]),
    drawFlower([228, 192, 12]),
  ],
  bow: ({hair, accent}) => [
    drawLooseHair(hair, {amplitude: 12, waveCount: 5}),
    mirrorShape([
      drawPath(
        'M198 196C180 230 160 270 146 312L164 304L174 320C180 274 192 236 202 200Z',
        accent,
      ),
      drawPath('M200 194C170 160 132 150 130 186S164 224 200 200Z', accent),
      drawLine('M190 195Q168 184 152 186', COLORS.ink, 3, 0.25),
    ]),
    drawRect([189, 183, 22, 27, 8], accent),
  ],
  chignon: options => [
    drawGatheredHair(options),
    drawEllipse([200, 268, 62, 52], options.hair.root),
    drawEllipse([200, 270, 58, 48], options.hair.tip),
    drawStrands(
      'M152 274C150 226 240 216 248 268M166 286C156 244 228 232 234 272S180 312 180 276C182 256 216 254 216 274Q212 288 198 280M166 302Q206 326 240 294',
      options.hair,
    ),
    drawFlower([246, 232, 20]),
    drawFlower([264, 260, 13]),
    drawFlower([218, 218, 12]),
  ],
  plaits: options => [
    drawGatheredHair(options),
    drawLine('M200 84V280', options.skin.shade, 3),
    mirrorShape([
      drawPath(
        'M146 426Q124 452 132 478Q146 470 156 480Q164 450 146 426Z',
        options.hair.tip,
      ),
      drawBraid([154, 220, 164, 290, 162, 350, 148, 420], options.hair, {
        linkCount: 11,
        width: 46,
        endWidth: 26,
      }),
      drawBraid([172, 102, 156, 120, 148, 160, 152, 198], options.hair, {
        linkCount: 7,
        width: 20,
        endWidth: 46,
      }),
      drawRect([133, 430, 24, 9, 4], COLORS.gold),
    ]),
  ],
};

export function drawHairBack(options) {
  const {skin, hair, accent, style} = options;
  return [
    defineHairGradient(hair),
    drawBackdrop(options),
    drawPath(
      'M168 250V310C168 336 140 346 104 358V460H296V358C260 346 232 336 232 310V250Z',
      skin.base,
    ),
    drawPath(
      'M24 500C28 410 56 374 116 353C140 430 260 430 284 353C344 374 372 410 376 500Z',
      accent,
    ),
    STYLES[style](options),
  ];
}

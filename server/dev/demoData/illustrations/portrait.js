import {drawFace} from './face.js';
import {HAIRSTYLES} from './hairstyles.js';
import {defineHairGradient, drawBraid} from './hairTextures.js';
import {drawBackdrop, drawFlower} from './ornaments.js';
import {COLORS} from './palettes.js';
import {
  applyTransform,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawRing,
  mirrorShape,
  positionShape,
} from './shapes.js';

function drawTorso({skin, accent}, hasCollar) {
  return [
    drawPath(
      'M171 290V336C171 358 150 368 120 380L200 470L280 380C250 368 229 358 229 336V290Z',
      skin.base,
    ),
    hasCollar && drawRect([163, 290, 74, 90], skin.base),
    drawPath(
      hasCollar
        ? 'M163 296V318Q200 356 237 324V296Z'
        : 'M171 296V318Q198 348 229 324V296Z',
      skin.shade,
    ),
    hasCollar
      ? [
          drawPath(
            'M22 500C26 410 70 384 160 356L200 400L240 356C330 384 374 410 378 500Z',
            accent,
          ),
          mirrorShape(
            drawPath('M162 344L200 400L168 414L144 362Z', COLORS.cream),
          ),
        ]
      : drawPath(
          'M40 500C44 420 70 394 136 372C150 432 250 432 264 372C330 394 356 420 360 500Z',
          accent,
        ),
  ];
}

function drawCrownBraid(hair) {
  return [
    mirrorShape(
      drawBraid([112, 178, 120, 136, 156, 112, 192, 110], hair, {
        linkCount: 9,
        width: 17,
        endWidth: 28,
      }),
    ),
    drawFlower([262, 134, 19]),
    drawFlower([282, 160, 12]),
    drawFlower([236, 116, 11]),
  ];
}

function drawFigure(options) {
  const {skin, hair, style} = options;
  const hairstyle = HAIRSTYLES[style](options);
  return [
    defineHairGradient(hair),
    hairstyle.back,
    drawTorso(options, hairstyle.hasSquareJaw),
    mirrorShape([
      drawEllipse([126, 228, 11, 19], skin.base),
      drawLine('M125 219Q119 226 125 236', skin.shade, 3),
      hairstyle.hasEarrings && drawRing([124, 262, 17], COLORS.gold, 4),
    ]),
    drawFace(options, hairstyle),
    hairstyle.front,
    options.hasCrownBraid && drawCrownBraid(hair),
  ];
}

export function drawPortrait(options) {
  return [drawBackdrop(options), drawFigure(options)];
}

export function drawCloseUp(options) {
  return [
    drawBackdrop(options),
    applyTransform(
      'translate(200 262) rotate(-7) scale(1.5) translate(-200 -226)',
      drawFigure(options),
    ),
  ];
}

/** Draws on a 400 by 400 canvas, with the head inside its inscribed circle. */
export function drawAvatar(options) {
  return [
    drawRect([0, 0, 400, 400], options.backdrop.shape),
    positionShape(
      {x: -20, y: -40, scale: 1.1},
      drawFigure({...options, isSmiling: true}),
    ),
  ];
}

import {drawBackdrop, drawSparkle} from './ornaments.js';
import {COLORS} from './palettes.js';
import {
  applyTransform,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  mirrorShape,
  positionShape,
  repeatAroundOrigin,
  repeatShape,
} from './shapes.js';

function drawInk(pathData, fill = 'none') {
  return [drawPath(pathData, fill), drawLine(pathData, COLORS.ink, 2.4)];
}

/** Each motif is centered on the origin, within 130 by 240 units. */
export const TATTOO_MOTIFS = {
  daisy: fill => [
    drawInk('M0 130Q6 30 0 -60'),
    repeatShape(5, index =>
      positionShape(
        {x: 3, y: 104 - index * 27, angle: index % 2 ? -40 : -140},
        drawInk('M0 0Q24 -20 50 0Q24 20 0 0H34', fill && COLORS.jade),
      ),
    ),
    positionShape({x: 0, y: -76}, [
      repeatAroundOrigin(
        11,
        drawInk('M0 -10C-16 -34 -4 -48 0 -48S16 -34 0 -10Z', fill),
      ),
      drawCircle([0, 0, 11], COLORS.ink),
    ]),
  ],
  butterfly: fill => [
    mirrorShape(
      [
        drawInk('M4 4C40 -2 60 24 44 46C28 62 8 40 4 4Z', fill && COLORS.gold),
        drawInk('M4 -4C16 -44 52 -62 66 -52C72 -20 48 6 4 2Z', fill),
        drawInk('M8 -4L52 -40M22 -8L52 -20M10 12L34 38M2 -20Q6 -42 16 -48'),
      ],
      0,
    ),
    drawEllipse([0, 6, 4.5, 28], COLORS.ink),
    drawSparkle([0, -88, 15], COLORS.ink),
    repeatShape(3, index =>
      drawCircle([0, 70 + index * 16, 4 - index], COLORS.ink),
    ),
  ],
  moon: fill => [
    drawInk('M18 -84A52 52 0 1 0 50 -4A44 44 0 0 1 18 -84Z', fill),
    drawSparkle([30, -46, 14], COLORS.ink),
    [
      [-28, 10, 56],
      [2, 18, 100],
      [30, 12, 66],
    ].map(([x, topY, bottomY]) => [
      drawInk(`M${x} ${topY}V${bottomY}`),
      drawSparkle([x, bottomY + 8, 11], COLORS.ink),
    ]),
  ],
  mountains: fill => [
    drawInk('M0 -62a17 17 0 1 0 .1 0Z', fill),
    drawInk(
      'M0 -112L68 0L0 112L-68 0ZM-58 16L-26 -22L-8 2L18 -26L58 16ZM-26 -22L-22 2L-30 16M18 -26L14 -2L24 16',
    ),
    drawInk(
      'M-40 36q10 -8 20 0t20 0t20 0t20 0M-28 54q9 -8 19 0t19 0t18 0M-14 72q7 -7 14 0t14 0',
    ),
  ],
  heart: fill => [
    drawInk('M-10 -64H10V84L0 120L-10 84Z', fill && COLORS.silver),
    drawInk(
      'M-7 -108H7V-74H32V-62H-32V-74H-7ZM0 -126a9 9 0 1 0 .1 0Z',
      fill && COLORS.gold,
    ),
    drawInk(
      'M0 -22C20 -58 66 -40 58 0C52 30 18 48 0 66C-18 48 -52 30 -58 0C-66 -40 -20 -58 0 -22Z',
      fill ?? COLORS.ink,
    ),
    drawLine('M-44 -6Q-46 -26 -28 -28', COLORS.white, 4, 0.8),
  ],
  sun: fill => [
    drawInk('M0 -32a32 32 0 1 0 .1 0Z', fill),
    repeatAroundOrigin(12, [
      drawInk('M0 -40q-6 -8 0 -15t0 -15'),
      applyTransform('rotate(15)', drawInk('M0 -41V-54')),
    ]),
    drawInk('M-19 -4q6 6 12 0M7 -4q6 6 12 0M-8 13q8 7 16 0'),
  ],
};

export function drawForearmTattoo(options) {
  const {skin, accent, style, tattooFill} = options;
  return [
    drawBackdrop(options),
    applyTransform('rotate(14 200 250)', [
      drawPath(
        'M112 -40C116 40 102 90 104 170C108 290 140 400 146 470Q144 510 128 560H272Q256 510 254 470C260 400 292 290 296 170C298 90 284 40 288 -40Z',
        skin.base,
      ),
      drawRect([92, -70, 216, 110, 14], accent),
      drawRect([88, 22, 224, 38, 14], accent),
      drawLine('M100 22H300', COLORS.ink, 3, 0.2),
      drawLine('M143 452Q200 468 257 452', COLORS.gold, 7),
      positionShape(
        {x: 200, y: 240, scale: 1.08},
        TATTOO_MOTIFS[style](tattooFill),
      ),
    ]),
  ];
}

export function drawBackTattoo(options) {
  const {skin, hair, accent, style, tattooFill} = options;
  return [
    drawBackdrop(options),
    mirrorShape(
      drawPath(
        'M201 80H158V150C158 196 110 204 62 222C14 240 6 310 4 500H201Z',
        skin.base,
      ),
    ),
    mirrorShape([
      drawLine('M66 350Q74 430 70 500', skin.shade, 3.5),
      drawLine('M92 213Q84 320 92 430', accent, 8),
      drawPath('M72 404Q130 462 201 464V500H70Z', accent),
      drawEllipse([123, 66, 10, 20], skin.base),
      drawCircle([123, 90, 6], COLORS.gold),
      drawPath('M201 -10H118C116 70 146 132 201 140Z', hair.root),
      drawLine(
        'M188 126Q170 70 184 0M164 106Q140 56 152 0',
        hair.shine,
        2.2,
        0.6,
      ),
    ]),
    positionShape(
      {x: 200, y: 312, scale: 1.05},
      TATTOO_MOTIFS[style](tattooFill),
    ),
  ];
}

import {drawSprig} from './ornaments.js';
import {COLORS} from './palettes.js';
import {
  drawBarberPole,
  drawDropperBottle,
  drawPolish,
  drawTowelRolls,
} from './products.js';
import {
  applyTransform,
  drawArch,
  drawCircle,
  drawLine,
  drawPath,
  drawRect,
  mirrorShape,
  positionShape,
  repeatShape,
} from './shapes.js';
import {TATTOO_MOTIFS} from './tattoo.js';

// Each item is centered on x = 0, in a room whose floor starts at y = 300.

const PRODUCT_COLORS = [
  COLORS.coral,
  COLORS.teal,
  COLORS.gold,
  COLORS.berry,
  COLORS.lilac,
  COLORS.white,
  COLORS.cobalt,
];

export function drawPlant() {
  return [
    [-24, 22, 0].map(angle =>
      drawSprig({x: 0, y: 284, angle, scale: angle ? 0.46 : 0.62}, [
        '#4E9A66',
        '#86C08A',
      ]),
    ),
    drawPath('M-25 276H25L19 322H-19Z', COLORS.white),
    drawRect([-23, 288, 46, 6], COLORS.honey),
  ];
}

export function drawPendant() {
  return [
    drawLine('M0 0V84', COLORS.ink, 2),
    drawCircle([0, 100, 28], COLORS.cream, 0.2),
    drawCircle([0, 100, 16], COLORS.cream),
    drawRect([-6, 79, 12, 8, 2], COLORS.gold),
  ];
}

export function drawWindow() {
  return [
    drawArch([-66, 68, 132, 184], COLORS.white),
    drawArch([-59, 75, 118, 170], '#BFE6F0'),
    drawCircle([24, 122, 15], COLORS.gold),
    drawPath(
      'M-59 245V190H-48V176H-50V162L-39 153L-28 162V176H-30V190H-16V206H6V172H34V196H59V245Z',
      '#86B9CC',
    ),
    drawLine('M0 74V246M-60 146H60', COLORS.white, 4),
    drawRect([-74, 246, 148, 9, 3], COLORS.white),
  ];
}

function drawShelves(width, drawRow) {
  return repeatShape(3, row =>
    positionShape({x: 0, y: 116 + row * 44}, [
      drawRow(row),
      drawRect([-width / 2, 0, width, 5, 2], COLORS.white),
    ]),
  );
}

export function drawPolishWall() {
  return drawShelves(190, row =>
    repeatShape(8, index =>
      positionShape(
        {x: index * 23 - 80, y: 0, scale: 0.2},
        drawPolish(PRODUCT_COLORS[(index + row * 3) % 7]),
      ),
    ),
  );
}

export function drawProductShelves({seat}) {
  return drawShelves(96, row =>
    row === 1
      ? [-22, 22].map(x =>
          positionShape({x, y: 0, scale: 0.21}, drawTowelRolls(seat)),
        )
      : repeatShape(4, index =>
          positionShape(
            {x: index * 22 - 33, y: 0, scale: 0.23},
            drawDropperBottle(PRODUCT_COLORS[index + row]),
          ),
        ),
  );
}

export function drawFlashWall() {
  return Object.values(TATTOO_MOTIFS).map((drawMotif, index) =>
    positionShape(
      {x: (index % 3) * 66 - 66, y: 98 + Math.floor(index / 3) * 78},
      [
        drawRect([-28, -35, 56, 70, 2], COLORS.ink),
        drawRect([-25, -32, 50, 64], COLORS.cream),
        applyTransform(
          'scale(.24)',
          drawMotif(index % 3 === 2 ? COLORS.gold : COLORS.red),
        ),
      ],
    ),
  );
}

export function drawWallPole() {
  return positionShape({x: 0, y: 236, scale: 0.4}, drawBarberPole());
}

export function drawLashSign({seat}) {
  return [
    drawCircle([0, 136, 66], COLORS.gold),
    drawCircle([0, 136, 61], COLORS.cream),
    mirrorShape(
      [
        drawLine(
          'M-46 130Q-28 148 -10 132M-42 135l-6 7M-34 139l-4 9M-25 140v9M-17 137l3 8M-47 114Q-32 102 -12 111',
          COLORS.ink,
          3,
        ),
        drawPath('M1 166Q-6 160 -15 169Q-8 179 1 178Z', seat),
      ],
      0,
    ),
  ];
}

export function drawBotanicalPrints({seat}) {
  return [-42, 42].map(x => [
    drawRect([x - 35, 86, 70, 96, 3], COLORS.wood),
    drawRect([x - 31, 90, 62, 88], COLORS.cream),
    drawCircle([x + x / 5, 122, 17], seat, 0.5),
    drawSprig({x, y: 172, angle: x / 6, scale: 0.31}),
  ]);
}

import {drawBackdrop, drawFlower, drawSprig} from './ornaments.js';
import {COLORS} from './palettes.js';
import {
  drawBarberPole,
  drawBrushCup,
  drawCandle,
  drawDropperBottle,
  drawLipstick,
  drawPolish,
  drawShavingBrush,
  drawStones,
  drawTowelRolls,
  drawWaxWarmer,
} from './products.js';
import {drawRect, positionShape} from './shapes.js';

// Entries are [drawProduct, x, scale], from back to front.
const ARRANGEMENTS = {
  stones: [
    [drawStones, 196, 1],
    [drawCandle, 66, 1],
  ],
  towels: [
    [drawTowelRolls, 168, 1.3],
    [drawDropperBottle, 306, 0.95],
    [drawCandle, 48, 0.8],
  ],
  oils: [
    [drawDropperBottle, 190, 1.9],
    [drawDropperBottle, 92, 1.15],
    [drawCandle, 286, 1],
  ],
  wax: [
    [drawWaxWarmer, 180, 1.1],
    [drawDropperBottle, 56, 0.8],
  ],
  polish: [
    [drawPolish, 200, 1.8],
    [drawPolish, 84, 1.2],
    [drawPolish, 310, 1],
  ],
  cosmetics: [
    [drawBrushCup, 160, 1.3],
    [drawLipstick, 272, 1.1],
    [drawDropperBottle, 62, 0.9],
  ],
  shave: [
    [drawBarberPole, 200, 1.2],
    [drawShavingBrush, 92, 1.1],
    [drawDropperBottle, 300, 1],
  ],
};

export function drawStillLife(options) {
  const {accent, secondAccent = COLORS.rust, style} = options;
  const isBotanical = ['stones', 'towels', 'oils', 'wax'].includes(style);
  return [
    drawBackdrop(options),
    isBotanical && drawSprig({x: 318, y: 412, angle: 4, scale: 1.15}),
    drawRect([0, 410, 400, 90], isBotanical ? COLORS.wood : COLORS.jade),
    ARRANGEMENTS[style].map(([drawProduct, x, scale], index) =>
      positionShape(
        {x, y: 428 + index * 10, scale},
        drawProduct([accent, secondAccent, COLORS.honey][index]),
      ),
    ),
    isBotanical && drawFlower([236, 462, 17]),
  ];
}

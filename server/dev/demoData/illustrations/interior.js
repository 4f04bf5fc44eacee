import {
  drawBotanicalPrints,
  drawFlashWall,
  drawLashSign,
  drawPendant,
  drawPlant,
  drawPolishWall,
  drawProductShelves,
  drawWallPole,
  drawWindow,
} from './decor.js';
import {
  drawArchStation,
  drawBarberStation,
  drawBench,
  drawJewelryCase,
  drawNailDesk,
  drawRecliner,
  drawRingLight,
  drawRoundStation,
  drawSpaCabinet,
  drawStool,
  drawTreatmentBed,
  drawVanity,
  drawWaxCabinet,
} from './furniture.js';
import {COLORS} from './palettes.js';
import {
  drawArch,
  drawCircle,
  drawLine,
  drawRect,
  positionShape,
  repeatShape,
} from './shapes.js';

const WALL_PATTERNS = {
  panels: color => [
    drawRect([0, 204, 600, 96], color),
    repeatShape(30, index =>
      drawRect([index * 20 + 9, 210, 2, 90], COLORS.white, 0.14),
    ),
  ],
  bricks: color =>
    repeatShape(15, row =>
      repeatShape(
        14,
        column =>
          (row * 5 + column * 3) % 7 > 0 &&
          drawRect([column * 46 - (row % 2) * 23, row * 20, 42, 16, 2], color),
      ),
    ),
  tiles: color => [
    repeatShape(20, index => drawRect([index * 30 + 14, 0, 2, 300], color)),
    repeatShape(10, index => drawRect([0, index * 30, 600, 2], color)),
  ],
  stripes: color =>
    repeatShape(13, index => drawRect([index * 48, 0, 24, 300], color)),
  arches: color =>
    repeatShape(3, index => drawArch([index * 190 + 26, 56, 168, 244], color)),
  sun: color => drawCircle([300, 270, 216], color),
};

// Entries are [drawItem, ...xPositions], from back to front.
const LAYOUTS = {
  salon: [
    [drawPendant, 222, 378],
    [drawArchStation, 144, 300, 456],
    [drawPlant, 38, 562],
  ],
  loftSalon: [
    [drawWindow, 300],
    [drawRoundStation, 110, 490],
    [drawBench, 300],
  ],
  smallSalon: [
    [drawProductShelves, 118],
    [drawPendant, 352],
    [drawRoundStation, 268, 436],
    [drawPlant, 552],
    [drawStool, 118],
  ],
  barbershop: [
    [drawPendant, 224, 376],
    [drawBarberStation, 148, 300, 452],
    [drawWallPole, 44, 556],
  ],
  cornerBarbershop: [
    [drawWindow, 120],
    [drawWallPole, 226],
    [drawBarberStation, 326, 476],
    [drawPlant, 50],
  ],
  nailBar: [
    [drawPolishWall, 190, 410],
    [drawNailDesk, 190, 410],
    [drawPlant, 46, 554],
  ],
  nailStudio: [
    [drawWindow, 150],
    [drawPolishWall, 390],
    [drawPendant, 256],
    [drawNailDesk, 390],
    [drawStool, 230],
    [drawPlant, 80, 540],
  ],
  lashStudio: [
    [drawLashSign, 300],
    [drawProductShelves, 494],
    [drawRingLight, 140],
    [drawTreatmentBed, 300],
    [drawPlant, 56],
    [drawStool, 494],
  ],
  browBar: [
    [drawLashSign, 300],
    [drawArchStation, 110, 490],
    [drawBench, 300],
  ],
  makeupStudio: [
    [drawPendant, 300],
    [drawVanity, 186, 414],
    [drawPlant, 48, 552],
  ],
  makeupLoft: [
    [drawWindow, 118],
    [drawVanity, 310],
    [drawRingLight, 450],
    [drawPlant, 540],
  ],
  waxRoom: [
    [drawBotanicalPrints, 270],
    [drawPendant, 140, 400],
    [drawTreatmentBed, 270],
    [drawWaxCabinet, 462],
    [drawPlant, 70, 552],
  ],
  spa: [
    [drawWindow, 300],
    [drawPendant, 190, 410],
    [drawTreatmentBed, 300],
    [drawSpaCabinet, 108],
    [drawPlant, 490],
  ],
  massageRoom: [
    [drawProductShelves, 120],
    [drawBotanicalPrints, 320],
    [drawTreatmentBed, 320],
    [drawSpaCabinet, 510],
    [drawPlant, 50],
  ],
  tattooShop: [
    [drawFlashWall, 320],
    [drawRingLight, 130],
    [drawRecliner, 290],
    [drawStool, 450],
    [drawPendant, 480],
    [drawPlant, 544],
  ],
  tattooLoft: [
    [drawWindow, 140],
    [drawFlashWall, 400],
    [drawRecliner, 330],
    [drawStool, 490],
    [drawPlant, 60],
  ],
  piercingStudio: [
    [drawPendant, 200, 400],
    [drawProductShelves, 100],
    [drawJewelryCase, 300],
    [drawStool, 100],
    [drawPlant, 490],
  ],
};

/** Draws on a 600 by 400 canvas. Furniture stays inside the central 2:1 crop. */
export function drawInterior({palette, pattern, style}) {
  return [
    drawRect([0, 0, 600, 300], palette.wall),
    WALL_PATTERNS[pattern](palette.trim),
    drawRect([0, 300, 600, 100], palette.floor),
    repeatShape(15, index =>
      drawLine(
        `M${index * 44 - 8} 300L${index * 70 - 190} 400`,
        COLORS.ink,
        1.5,
        0.06,
      ),
    ),
    drawRect([0, 296, 600, 6], COLORS.cream),
    LAYOUTS[style].map(([drawItem, ...xPositions]) =>
      xPositions.map(x => positionShape({x, y: 0}, drawItem(palette))),
    ),
  ];
}

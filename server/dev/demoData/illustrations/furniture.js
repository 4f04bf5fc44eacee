import {COLORS} from './palettes.js';
import {
  drawBrushCup,
  drawCandle,
  drawDropperBottle,
  drawLipstick,
  drawPolish,
  drawStones,
  drawTowelRolls,
  drawWaxWarmer,
} from './products.js';
import {
  drawArch,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawRing,
  mirrorShape,
  positionShape,
  repeatShape,
} from './shapes.js';

// Each item is centered on x = 0, in a room whose floor starts at y = 300.

function drawShadow(radius) {
  return drawEllipse([0, 334, radius, 7], COLORS.ink, 0.1);
}

function drawGlare() {
  return drawLine('M-26 150L8 112M-20 174L26 122', COLORS.white, 6);
}

function drawSwivelChair(color) {
  return [
    drawShadow(46),
    drawRect([-5, 290, 10, 40], COLORS.steel),
    drawEllipse([0, 330, 32, 6], COLORS.steel),
    drawRect([-33, 216, 66, 66, 16], color),
    drawLine('M-14 228V266M0 228V266M14 228V266', COLORS.ink, 2, 0.14),
    drawRect([-43, 272, 86, 26, 11], color),
    drawRect([-43, 272, 86, 26, 11], COLORS.ink, 0.12),
    mirrorShape(drawRect([-50, 254, 16, 30, 7], color), 0),
  ];
}

function drawCounter() {
  return [
    drawRect([-68, 226, 136, 9, 3], COLORS.white),
    positionShape(
      {x: -57, y: 226, scale: 0.2},
      drawDropperBottle(COLORS.coral),
    ),
    positionShape(
      {x: 57, y: 226, scale: 0.24},
      drawDropperBottle(COLORS.honey),
    ),
  ];
}

function drawRoundMirror() {
  return [
    drawCircle([0, 144, 57], COLORS.gold),
    drawCircle([0, 144, 52], COLORS.glass),
    drawGlare(),
  ];
}

export function drawArchStation({seat}) {
  return [
    drawArch([-50, 76, 100, 152], COLORS.gold),
    drawArch([-45, 81, 90, 147], COLORS.glass),
    drawGlare(),
    drawCounter(),
    drawSwivelChair(seat),
  ];
}

export function drawRoundStation({seat}) {
  return [drawRoundMirror(), drawCounter(), drawSwivelChair(seat)];
}

export function drawBarberStation({seat}) {
  return [
    drawRect([-54, 80, 108, 130, 8], COLORS.ink),
    drawRect([-48, 86, 96, 118, 4], COLORS.glass),
    drawGlare(),
    drawRect([-64, 232, 128, 72], '#5B3624'),
    drawCounter(),
    drawRect([-3, 204, 6, 16], COLORS.steel),
    drawRect([-18, 194, 36, 16, 7], seat),
    drawSwivelChair(seat),
    drawLine('M-51 254H-33M33 254H51M-20 298V316H20V298', COLORS.silver, 5),
  ];
}

export function drawStool({seat}) {
  return [
    drawShadow(28),
    drawLine('M-12 288L-20 332M12 288L20 332M-16 314H16', COLORS.bronze, 4),
    drawRect([-25, 274, 50, 17, 8], seat),
  ];
}

export function drawBench({seat}) {
  return [
    drawLine('M-62 304V324M62 304V324', COLORS.bronze, 5),
    drawRect([-72, 248, 144, 50, 20], seat),
    positionShape(
      {x: -38, y: 270, angle: -10},
      drawRect([-17, -16, 34, 32, 7], COLORS.gold),
    ),
    positionShape(
      {x: 38, y: 270, angle: 10},
      drawRect([-17, -16, 34, 32, 7], COLORS.cream),
    ),
    drawRect([-82, 284, 164, 24, 11], seat),
    drawRect([-82, 284, 164, 24, 11], COLORS.ink, 0.12),
  ];
}

function drawTable() {
  return [
    drawShadow(76),
    drawLine('M-62 256L-68 330M62 256L68 330', COLORS.bronze, 5),
    drawRect([-78, 246, 156, 16, 5], COLORS.white),
  ];
}

export function drawNailDesk(palette) {
  return [
    drawTable(),
    drawArch([-62, 224, 44, 22], palette.seat),
    drawRect([-53, 236, 26, 10, 4], COLORS.lilac),
    [COLORS.berry, COLORS.coral, COLORS.aqua].map((color, index) =>
      positionShape(
        {x: 22 + index * 18, y: 246, scale: 0.17},
        drawPolish(color),
      ),
    ),
    drawStool(palette),
  ];
}

export function drawVanity(palette) {
  const drawBulb = (x, y) => [
    drawCircle([x, y, 10], COLORS.gold, 0.35),
    drawCircle([x, y, 5.5], COLORS.cream),
  ];
  return [
    drawRect([-70, 82, 140, 152, 12], palette.seat),
    drawRect([-50, 102, 100, 126, 4], COLORS.glass),
    drawGlare(),
    mirrorShape(
      [
        repeatShape(5, index => drawBulb(-60, 92 + index * 31)),
        drawBulb(-20, 92),
      ],
      0,
    ),
    drawTable(),
    positionShape({x: -32, y: 246, scale: 0.24}, drawBrushCup(COLORS.teal)),
    positionShape({x: 30, y: 246, scale: 0.2}, drawLipstick(COLORS.red)),
    drawStool(palette),
  ];
}

export function drawTreatmentBed({seat}) {
  return [
    drawShadow(124),
    drawLine('M-96 270L-102 332M96 270L102 332M-98 308H98', '#8A5A38', 7),
    drawRect([-116, 230, 56, 22, 11], COLORS.cream),
    drawRect([-124, 246, 248, 30, 12], COLORS.white),
    drawPath('M-24 244H74V298H-24Z', seat),
    drawLine('M-22 286H72', COLORS.white, 3, 0.6),
    positionShape({x: 98, y: 246, scale: 0.22}, drawTowelRolls(seat)),
  ];
}

export function drawRecliner({seat}) {
  return [
    drawShadow(96),
    drawPath('M-14 290H14L22 326H48V334H-48V326H-22Z', COLORS.steel),
    drawLine('M-92 230L-40 282H36L98 302', seat, 26),
    drawLine('M-104 212L-92 224', COLORS.charcoal, 20),
    drawLine('M-46 254H4V270', COLORS.charcoal, 7),
  ];
}

export function drawRingLight() {
  return [
    drawLine('M0 186V310L-20 332M0 310L20 332', COLORS.charcoal, 4),
    drawCircle([0, 160, 42], COLORS.cream, 0.2),
    drawRing([0, 160, 26], COLORS.white, 9),
  ];
}

function drawCabinet(color, content) {
  return [
    drawLine('M-28 314V328M28 314V328', COLORS.bronze, 5),
    drawRect([-38, 254, 76, 64, 6], color),
    drawLine('M-36 286H36', COLORS.ink, 2, 0.2),
    drawLine('M-7 270H7M-7 302H7', COLORS.cream, 4),
    positionShape({x: 0, y: 254, scale: 0.3}, content),
  ];
}

export function drawWaxCabinet({seat}) {
  return drawCabinet(seat, drawWaxWarmer(COLORS.honey));
}

export function drawSpaCabinet({seat}) {
  return drawCabinet(seat, [
    positionShape({x: -30, y: 0}, drawStones()),
    positionShape({x: 96, y: 0}, drawCandle()),
  ]);
}

export function drawJewelryCase({seat}) {
  return [
    drawRoundMirror(),
    drawShadow(104),
    drawRect([-96, 218, 192, 60, 5], COLORS.gold),
    drawRect([-92, 222, 184, 54, 3], COLORS.glass),
    repeatShape(5, index => {
      const x = index * 35 - 70;
      return [
        drawArch([x - 13, 236, 26, 40], COLORS.charcoal),
        drawRing([x, 253, 4 + (index % 2) * 3], COLORS.gold, 2.5),
      ];
    }),
    drawRect([-96, 274, 192, 58, 4], seat),
    repeatShape(11, index =>
      drawLine(`M${index * 16 - 80} 282V324`, COLORS.ink, 2, 0.14),
    ),
  ];
}

import {COLORS} from './palettes.js';
import {
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  positionShape,
  repeatShape,
} from './shapes.js';

// Each product stands on the origin.

export function drawPolish(color) {
  return [
    drawPath('M-13 -150H13L18 -76H-18Z', COLORS.ink),
    drawRect([-19, -82, 38, 10], COLORS.gold),
    drawRect([-40, -74, 80, 74, 20], color),
    drawLine('M-26 -52V-22', COLORS.white, 6, 0.5),
  ];
}

export function drawDropperBottle(color) {
  return [
    drawRect([-9, -150, 18, 40, 9], COLORS.ink),
    drawRect([-16, -118, 32, 24, 3], COLORS.gold),
    drawRect([-32, -98, 64, 98, 14], color),
    drawRect([-22, -68, 44, 46, 4], COLORS.cream),
    drawPath('M-10 -34Q-12 -56 10 -56Q12 -34 -10 -34Z', COLORS.jade),
  ];
}

export function drawLipstick(color) {
  return [
    drawPath('M-17 -96V-140Q-14 -156 17 -172V-96Z', color),
    drawRect([-22, -104, 44, 46, 3], COLORS.gold),
    drawRect([-27, -64, 54, 64, 5], COLORS.ink),
    drawLine('M-12 -96V-72M-15 -52V-14', COLORS.white, 4, 0.4),
  ];
}

export function drawBrushCup(color) {
  const brush = [
    drawRect([-5, -150, 10, 140, 5], COLORS.ink),
    drawPath('M-9 -168C-36 -214 -14 -226 0 -226S36 -214 9 -168Z', COLORS.rust),
    drawPath(
      'M-22 -206C-22 -232 22 -232 22 -206Q0 -216 -22 -206Z',
      COLORS.pink,
    ),
    drawRect([-9, -170, 18, 30, 2], COLORS.gold),
  ];
  return [
    repeatShape(3, index =>
      positionShape(
        {
          x: index * 8 - 8,
          y: 0,
          angle: index * 14 - 14,
          scale: index === 1 ? 1.1 : 0.9,
        },
        brush,
      ),
    ),
    drawRect([-44, -100, 88, 100, 12], color),
    repeatShape(5, index =>
      drawLine(`M${index * 15 - 30} -84V-16`, COLORS.white, 3, 0.3),
    ),
  ];
}

export function drawCandle() {
  return [
    drawCircle([0, -80, 26], COLORS.gold, 0.2),
    drawPath('M0 -100C14 -80 10 -66 0 -66S-14 -80 0 -100Z', COLORS.gold),
    drawRect([-26, -62, 52, 62, 7], COLORS.white),
  ];
}

export function drawStones() {
  return [
    drawEllipse([0, -32, 94, 35], '#303033'),
    drawEllipse([3, -86, 73, 29], '#55555A'),
    drawEllipse([-3, -129, 52, 23], '#303033'),
    drawEllipse([1, -163, 32, 16], '#68686D'),
    drawLine(
      'M-14 -200c-20 -30 20 -50 0 -84M18 -200c-20 -30 20 -50 0 -84',
      COLORS.white,
      4.5,
    ),
  ];
}

export function drawTowelRolls(color) {
  return [
    [-44, -42, color],
    [44, -42, color],
    [0, -114, COLORS.white],
  ].map(([x, y, fill]) =>
    positionShape({x, y}, [
      drawCircle([0, 0, 44], fill),
      drawLine(
        'M0 0a6 6 0 0 1 12 0a14 14 0 0 1 -28 0a22 22 0 0 1 44 0a30 30 0 0 1 -48 24',
        COLORS.ink,
        3,
        0.18,
      ),
    ]),
  );
}

export function drawWaxWarmer(color) {
  return [
    drawRect([-88, -112, 176, 112, 26], COLORS.white),
    drawEllipse([0, -110, 84, 22], COLORS.silver),
    drawEllipse([0, -110, 70, 15], color),
    drawLine('M10 -116L70 -256', COLORS.wood, 22),
    drawLine('M8 -112L24 -148', color, 26),
    drawLine('M-46 -104V-74M-32 -102V-86', color, 14),
    drawCircle([0, -46, 19], COLORS.teal),
    drawLine('M0 -46L8 -57', COLORS.white, 4),
    drawCircle([48, -46, 5], COLORS.coral),
  ];
}

export function drawBarberPole() {
  return [
    drawCircle([0, -268, 26], COLORS.cream),
    drawRect([-30, -236, 60, 214], COLORS.white),
    repeatShape(5, index =>
      drawPath(
        `M-30 ${-206 + index * 41}l60 -34v20l-60 34Z`,
        index % 2 ? COLORS.cobalt : COLORS.red,
      ),
    ),
    drawRect([-38, -252, 76, 24, 8], COLORS.gold),
    drawRect([-38, -26, 76, 26, 8], COLORS.gold),
  ];
}

export function drawShavingBrush(color) {
  return [
    drawPath(
      'M-18 -66C-60 -136 -30 -152 0 -152S60 -136 18 -66Z',
      COLORS.bronze,
    ),
    repeatShape(4, index =>
      drawCircle([index * 18 - 27, index % 3 ? -152 : -138, 18], COLORS.white),
    ),
    drawPath(
      'M-24 -66H24Q12 -40 26 -14Q28 0 14 0H-14Q-28 0 -26 -14Q-12 -40 -24 -66Z',
      color,
    ),
    drawRect([-25, -74, 50, 12, 4], COLORS.gold),
  ];
}

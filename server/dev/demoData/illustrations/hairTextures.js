import {
  applyTransform,
  defineGradient,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  repeatAlongCurve,
} from './shapes.js';

export const HAIR_FILL = 'url(#hair)';

export function defineHairGradient(hair) {
  return defineGradient('hair', [110, hair.root], [400, hair.tip]);
}

export function drawStrands(pathData, hair) {
  return drawLine(pathData, hair.shine, 2.2, 0.6);
}

/** Draws a three-strand braid whose width goes from `width` to `endWidth`. */
export function drawBraid(curve, hair, {linkCount, width, endWidth = width}) {
  const lobe = 'M-9 -9Q6 -13 13 2Q-2 5 -9 -9Z';
  const half = [
    drawLine(lobe, hair.root, 2),
    drawPath(lobe, hair.tip),
    drawLine('M-3 -7Q4 -6 8 -1', hair.shine, 1.1, 0.8),
  ];
  return repeatAlongCurve(curve, linkCount, (_, progress) =>
    applyTransform(`scale(${(width + (endWidth - width) * progress) / 20})`, [
      drawEllipse([2, 0, 11, 7], hair.root),
      half,
      applyTransform('translate(-5 0) scale(1 -1)', half),
    ]),
  ).reverse();
}

/** Draws a row of round curls of `radius` along `curve`. */
export function drawCurls(curve, hair, {count, radius, color = hair.root}) {
  const arcRadius = radius * 0.42;
  const highlight = drawLine(
    `M${-arcRadius} 0a${arcRadius} ${arcRadius} 0 1 1 ${arcRadius} ${arcRadius}`,
    hair.shine,
    2,
    0.5,
  );
  return [
    repeatAlongCurve(curve, count, () => drawCircle([0, 0, radius], color)),
    repeatAlongCurve(curve, count, index =>
      applyTransform(`rotate(${index * 137})`, highlight),
    ),
  ];
}

// Each function returns SVG markup. A `content` argument is markup or a nested
// array of it, in which false and undefined entries are skipped.

export function joinMarkup(content) {
  return [content].flat(Infinity).filter(Boolean).join('\n');
}

// The plain opacity attribute is slower: it renders through an offscreen layer.
function formatOpacity(opacity, paint = 'fill') {
  return opacity === undefined ? '' : ` ${paint}-opacity="${opacity}"`;
}

export function drawPath(pathData, fill, opacity) {
  return `<path d="${pathData}" fill="${fill}"${formatOpacity(opacity)}/>`;
}

export function drawLine(pathData, color, width, opacity) {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"${formatOpacity(opacity, 'stroke')}/>`;
}

export function drawEllipse([x, y, radiusX, radiusY], fill, opacity) {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"${formatOpacity(opacity)}/>`;
}

export function drawCircle([x, y, radius], fill, opacity) {
  return drawEllipse([x, y, radius, radius], fill, opacity);
}

export function drawRing([x, y, radius], color, width) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

export function drawRect([x, y, width, height, radius = 0], fill, opacity) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"${formatOpacity(opacity)}/>`;
}

/** Draws a rectangle whose top is a semicircle. */
export function drawArch([x, y, width, height], fill) {
  const radius = width / 2;
  return drawPath(
    `M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}Z`,
    fill,
  );
}

export function applyTransform(transform, content) {
  return `<g transform="${transform}">${joinMarkup(content)}</g>`;
}

/** Moves the origin of `content` to (x, y), and rotates and scales it there. */
export function positionShape({x, y, angle = 0, scale = 1}, content) {
  return applyTransform(
    `translate(${x} ${y}) rotate(${angle}) scale(${scale})`,
    content,
  );
}

export function flipShape(content, axisX = 200) {
  return applyTransform(`matrix(-1 0 0 1 ${axisX * 2} 0)`, content);
}

/** Draws `content` and its reflection. */
export function mirrorShape(content, axisX) {
  return [content, flipShape(content, axisX)];
}

/** Calls `drawItem(index, progress)`, with `progress` running from 0 to 1. */
export function repeatShape(count, drawItem) {
  return Array.from({length: count}, (_, index) =>
    drawItem(index, index / (count - 1)),
  );
}

export function repeatAroundOrigin(count, content) {
  return repeatShape(count, index =>
    applyTransform(`rotate(${(index * 360) / count})`, content),
  );
}

export function clipToPath(id, pathData, content) {
  return `<clipPath id="${id}"><path d="${pathData}"/></clipPath><g clip-path="url(#${id})">${joinMarkup(content)}</g>`;
}

/** Defines a vertical gradient, used as the fill `url(#id)`. */
export function defineGradient(id, [topY, topColor], [bottomY, bottomColor]) {
  return `<defs><linearGradient id="${id}" gradientUnits="userSpaceOnUse" x1="0" x2="0" y1="${topY}" y2="${bottomY}"><stop offset="0" stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient></defs>`;
}

function evaluateCubic([start, first, second, end], progress) {
  const rest = 1 - progress;
  return (
    rest ** 3 * start +
    3 * rest * progress * (rest * first + progress * second) +
    progress ** 3 * end
  );
}

/**
 * Repeats `drawItem(index, progress)` along the cubic Bézier `curve` (eight
 * coordinates), with each item's x axis on the tangent.
 */
export function repeatAlongCurve(curve, count, drawItem) {
  const getPoint = progress =>
    [0, 1].map(axis =>
      evaluateCubic(
        curve.filter((_, index) => index % 2 === axis),
        progress,
      ),
    );
  return repeatShape(count, (index, progress) => {
    const [x, y] = getPoint(progress);
    const [nextX, nextY] = getPoint(progress + 0.001);
    const angle = (Math.atan2(nextY - y, nextX - x) * 180) / Math.PI;
    return positionShape({x, y, angle}, drawItem(index, progress));
  });
}

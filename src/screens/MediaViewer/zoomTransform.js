// A transform is `{scale, x, y}`, where x and y offset the viewport's centre.
export const IDENTITY_TRANSFORM = {scale: 1, x: 0, y: 0};
const MAX_SCALE = 4;

function clampValue(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

/** The largest size with the proportions of `media` inside `viewport`, which is the size of media without dimensions. */
export function fitToViewport(media, viewport) {
  const {width, height} = media.width && media.height ? media : viewport;
  const ratio = Math.min(viewport.width / width, viewport.height / height);
  return {width: width * ratio, height: height * ratio};
}

/** Multiplies the scale by `factor`, and keeps what is under `point` there. */
export function zoomAroundPoint(transform, {factor, point, viewport}) {
  const scale = clampValue(transform.scale * factor, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  const focalX = point.x - viewport.width / 2;
  const focalY = point.y - viewport.height / 2;
  return {
    scale,
    x: focalX - (focalX - transform.x) * ratio,
    y: focalY - (focalY - transform.y) * ratio,
  };
}

/** Stops the edges of content of `size` at the edges of `viewport`. */
export function clampTransform({scale, x, y}, {size, viewport}) {
  const maxX = Math.max(0, (size.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (size.height * scale - viewport.height) / 2);
  return {scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY)};
}

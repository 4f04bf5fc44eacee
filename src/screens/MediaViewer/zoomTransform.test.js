import {
  clampTransform,
  fitToViewport,
  IDENTITY_TRANSFORM,
  zoomAroundPoint,
} from './zoomTransform';

const viewport = {width: 400, height: 800};
const point = {x: 300, y: 450};

it.each([
  [
    {width: 2000, height: 1000},
    {width: 400, height: 200},
  ],
  [
    {width: 100, height: 400},
    {width: 200, height: 800},
  ],
  [{}, viewport],
])('fits %j to the viewport', (media, expectedSize) => {
  expect(fitToViewport(media, viewport)).toEqual(expectedSize);
});

it('keeps the content under the focal point', () => {
  expect(
    zoomAroundPoint(IDENTITY_TRANSFORM, {factor: 2, point, viewport}),
  ).toEqual({scale: 2, x: -100, y: -50});
});

it.each([
  [0.5, 1],
  [9, 4],
])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
  const {scale} = zoomAroundPoint(IDENTITY_TRANSFORM, {
    factor,
    point,
    viewport,
  });

  expect(scale).toBe(expectedScale);
});

it('stops at the edge, and centres an axis that fits the viewport', () => {
  const size = {width: 400, height: 200};

  expect(clampTransform({scale: 2, x: 500, y: 500}, {size, viewport})).toEqual({
    scale: 2,
    x: 200,
    y: 0,
  });
});

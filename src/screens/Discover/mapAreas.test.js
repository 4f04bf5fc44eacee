import {buildAreaFilters, calculateRevealingArea} from './mapAreas';

describe('buildAreaFilters', () => {
  it.each([
    [0.3, 10],
    [10, 18],
    [400, 50],
  ])(
    'turns a visible radius of %d km and a 10 km filter into %d km',
    (radiusKm, expectedRadiusKm) => {
      expect(buildAreaFilters({lat: 0, lng: 0, radiusKm}, 10).radiusKm).toBe(
        expectedRadiusKm,
      );
    },
  );
});

describe('calculateRevealingArea', () => {
  // 0.01 degrees of latitude span 200 points.
  const area = {lat: 40, lng: -73, radiusKm: 1.112};
  const bounds = {mapSize: {width: 400, height: 600}, maxY: 400};

  it('keeps the area when position is above maxY', () => {
    expect(calculateRevealingArea(area, {lat: 40, lng: -73}, bounds)).toEqual(
      area,
    );
  });

  it('moves south by the distance of position below maxY', () => {
    expect(
      calculateRevealingArea(area, {lat: 39.99, lng: -73}, bounds).lat,
    ).toBeCloseTo(39.995, 6);
  });
});

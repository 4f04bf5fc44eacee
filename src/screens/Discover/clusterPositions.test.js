import {clusterPositions} from './clusterPositions';

// At the equator, 0.001 degrees span 10 points.
const OPTIONS = {kmPerPoint: 0.01112, pinSize: {width: 70, height: 40}};
const ORIGIN = {lat: 0, lng: 0};

it.each([
  {lat: 0, lng: 0, expectedClusterCount: 1},
  {lat: 0.003, lng: 0.006, expectedClusterCount: 1},
  {lat: 0.005, lng: 0, expectedClusterCount: 2},
  {lat: 0, lng: -0.008, expectedClusterCount: 2},
])(
  'returns $expectedClusterCount clusters for the origin and ($lat, $lng)',
  ({expectedClusterCount, ...position}) => {
    expect(clusterPositions([ORIGIN, position], OPTIONS)).toHaveLength(
      expectedClusterCount,
    );
  },
);

it('groups positions on both sides of the 180th meridian', () => {
  const positions = [179.999, -179.999].map(lng => ({lat: 0, lng}));

  expect(clusterPositions(positions, OPTIONS)).toEqual([positions]);
});

import {calculateOffsetKm} from '../../platform/mapGeometry';

/**
 * Groups `positions` into arrays, so that pins of `pinSize` points, drawn at
 * each array's first position, do not overlap. Keeps the order of `positions`.
 */
export function clusterPositions(positions, {kmPerPoint, pinSize}) {
  const clusters = [];
  for (const position of positions) {
    const overlappingCluster = clusters.find(([anchor]) => {
      const {eastKm, northKm} = calculateOffsetKm(anchor, position);
      return (
        Math.abs(eastKm) < pinSize.width * kmPerPoint &&
        Math.abs(northKm) < pinSize.height * kmPerPoint
      );
    });
    if (overlappingCluster) {
      overlappingCluster.push(position);
    } else {
      clusters.push([position]);
    }
  }
  return clusters;
}

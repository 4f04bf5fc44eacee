import LIMITS from '../../api/limits.json';
import {useDiscoveryFilters} from '../../queries/discoveryPreferences';

const INTERMEDIATE_RADII_KM = [LIMITS.defaultRadiusKm, 25];
const MIN_WIDENING_FACTOR = 1.5;

/** Returns `{actionLabel, onActionPress}` for the next wider radius, or null at the maximum. */
export function useWiderRadiusAction(radiusKm) {
  const {updateFilters} = useDiscoveryFilters();
  if (radiusKm >= LIMITS.maxRadiusKm) {
    return null;
  }
  const widerRadiusKm =
    INTERMEDIATE_RADII_KM.find(
      candidateKm => candidateKm >= radiusKm * MIN_WIDENING_FACTOR,
    ) ?? LIMITS.maxRadiusKm;
  return {
    actionLabel: `Search within ${widerRadiusKm} km`,
    onActionPress: () => updateFilters({radiusKm: widerRadiusKm}),
  };
}

import {useNearestLocalityQuery} from '../../queries/localities';

/** The chosen locality's name, or that of the locality nearest to a coordinate. */
export function useLocationName(location) {
  const {data} = useNearestLocalityQuery(location, {enabled: !location.name});
  const fallbackName = location.source === 'device' ? 'Near you' : 'Map area';
  return location.name ?? data?.name ?? fallbackName;
}

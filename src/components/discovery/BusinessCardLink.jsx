import {useNavigation} from '@react-navigation/native';

import {describeBusiness} from './businessText';
import {Touchable} from '../Touchable';

/** The part of a card that opens the business's profile. */
export function BusinessCardLink({business, style, children}) {
  const navigation = useNavigation();
  const params = {businessId: business.id, distanceKm: business.distanceKm};
  return (
    <Touchable
      aria-label={describeBusiness(business)}
      style={style}
      onPress={() => navigation.navigate('Provider', params)}>
      {children}
    </Touchable>
  );
}

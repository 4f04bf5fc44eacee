import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {ProfileCounts} from './ProfileCounts';
import {GUTTER, SPACING, TOUCH_TARGET} from '../../theme';
import {Avatar} from '../Avatar';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

export const PROFILE_AVATAR_SIZE = 84;

function BusinessLink({business}) {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      style={styles.businessLink}
      onPress={() =>
        navigation.navigate('Provider', {businessId: business.id})
      }>
      <Icon name="storefront-outline" size={16} color="brand" />
      <Text
        weight="semibold"
        color="brand"
        numberOfLines={2}
        style={styles.businessName}>
        {business.name}
      </Text>
      <Icon name="chevron-forward" size={16} color="brand" />
    </Touchable>
  );
}

/** The top of a profile. `children` are its actions. */
export function ProfileSummary({user, children}) {
  return (
    <View style={styles.summary}>
      <View style={styles.topRow}>
        <Avatar user={user} size={PROFILE_AVATAR_SIZE} />
        <ProfileCounts user={user} />
      </View>
      <Text variant="heading">{user.displayName}</Text>
      {Boolean(user.bio) && <Text>{user.bio}</Text>}
      {user.business && <BusinessLink business={user.business} />}
      <View style={[styles.actions, !user.business && styles.spacedActions]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {paddingHorizontal: GUTTER, paddingBottom: SPACING.sm},
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.md,
  },
  businessLink: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
  },
  businessName: {flexShrink: 1, marginLeft: SPACING.sm},
  actions: {gap: SPACING.sm},
  spacedActions: {marginTop: SPACING.md},
});

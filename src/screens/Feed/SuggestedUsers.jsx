import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';

import {Avatar} from '../../components/Avatar';
import {BrandGradient} from '../../components/BrandGradient';
import {FollowButton} from '../../components/FollowButton';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatCount} from '../../format/numbers';
import {
  createThemedStyles,
  GUTTER,
  MAX_FONT_SCALE,
  RADIUS,
  SPACING,
} from '../../theme';

const CARD_WIDTH = 148;

function SuggestedUserCard({user}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const width =
    CARD_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={[styles.card, {width}]}>
      <Touchable
        onPress={() => navigation.navigate('UserProfile', {userId: user.id})}>
        <Avatar user={user} size={72} style={styles.avatar} />
        <Text weight="semibold" align="center" numberOfLines={1}>
          {user.displayName}
        </Text>
        <Text
          variant="small"
          color="textMuted"
          align="center"
          numberOfLines={1}>
          {user.business?.name ?? `@${user.handle}`}
        </Text>
        <Text
          variant="small"
          color="textMuted"
          align="center"
          numberOfLines={1}>
          {formatCount(user.followerCount, 'follower')}
        </Text>
      </Touchable>
      <FollowButton isCompact user={user} isFollowing={user.isFollowing} />
    </View>
  );
}

export const SuggestedUsers = memo(function SuggestedUsers({users}) {
  const styles = useStyles();
  return (
    <BrandGradient>
      <SectionHeader title="People to follow" />
      <ScrollView
        horizontal
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}>
        {users.map(user => (
          <SuggestedUserCard key={user.id} user={user} />
        ))}
      </ScrollView>
    </BrandGradient>
  );
});

const useStyles = createThemedStyles(colors => ({
  cards: {gap: SPACING.sm, padding: GUTTER, paddingTop: SPACING.xs},
  card: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  avatar: {alignSelf: 'center', marginBottom: SPACING.sm},
}));

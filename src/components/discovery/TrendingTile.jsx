import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {formatPrice} from '../../format/money';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';
import {Icon} from '../Icon';
import {Photo} from '../Photo';
import {PhotoPill} from '../PhotoPill';
import {Touchable} from '../Touchable';

export const TILE_ASPECT_RATIO = 4 / 5;

/** A bookable post's photo and price, above `children`. It opens the post. */
export function TrendingTile({post, style, children}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {name, businessName, priceCents, currency} = post.service;
  const priceText = formatPrice(priceCents, currency);
  return (
    <Touchable
      aria-label={`Look: ${name} at ${businessName}, ${priceText}`}
      style={style}
      onPress={() => navigation.navigate('Post', {postId: post.id})}>
      <Photo uri={post.coverUrls.thumbnail} style={styles.photo}>
        {post.mediaType === 'video' && (
          <View style={styles.videoBadge}>
            <Icon name="play" size={12} color="onMedia" />
          </View>
        )}
        <PhotoPill label={priceText} side="left" />
      </Photo>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  photo: {aspectRatio: TILE_ASPECT_RATIO, borderRadius: RADIUS.control},
  videoBadge: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    margin: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.scrim,
  },
}));

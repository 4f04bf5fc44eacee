import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {formatPrice} from '../../format/money';
import {RADIUS} from '../../theme';
import {Photo} from '../Photo';
import {PhotoBadge} from '../PhotoBadge';
import {PhotoPill} from '../PhotoPill';
import {Touchable} from '../Touchable';

export const TILE_ASPECT_RATIO = 4 / 5;

/** A bookable post's photo and price, above `children`. It opens the post. */
export function TrendingTile({post, style, children}) {
  const navigation = useNavigation();
  const {name, businessName, priceCents, currency} = post.service;
  const priceText = formatPrice(priceCents, currency);
  return (
    <Touchable
      aria-label={`Look: ${name} at ${businessName}, ${priceText}`}
      style={style}
      onPress={() => navigation.navigate('Post', {postId: post.id})}>
      <Photo uri={post.coverUrls.thumbnail} style={styles.photo}>
        {post.mediaType === 'video' && <PhotoBadge icon="play" />}
        <PhotoPill label={priceText} side="left" />
      </Photo>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: {aspectRatio: TILE_ASPECT_RATIO, borderRadius: RADIUS.control},
});

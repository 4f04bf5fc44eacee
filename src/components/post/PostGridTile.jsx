import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {Photo} from '../Photo';
import {PhotoBadge} from '../PhotoBadge';
import {Touchable} from '../Touchable';

export const POST_GRID_COLUMN_COUNT = 3;
export const POST_GRID_CELL_STYLE = {aspectRatio: 4 / 5, padding: 1};

const MAX_LABEL_CAPTION_LENGTH = 80;

function describeMedia({mediaType, mediaKeys}) {
  if (mediaType === 'video') {
    return {label: 'Video', icon: 'play'};
  }
  return mediaKeys.length > 1
    ? {label: `${mediaKeys.length} photos`, icon: 'copy'}
    : {label: 'Photo'};
}

/** The thumbnail of a PostSummary, which opens the post. It is as wide as its list column, or as `style` sets. */
export function PostGridTile({post, style}) {
  const navigation = useNavigation();
  const {label, icon} = describeMedia(post);
  const caption = [...post.caption].slice(0, MAX_LABEL_CAPTION_LENGTH).join('');

  return (
    <Touchable
      aria-label={caption ? `${label}: ${caption}` : label}
      style={[POST_GRID_CELL_STYLE, style]}
      onPress={() => navigation.navigate('Post', {postId: post.id})}>
      <Photo uri={post.coverUrls?.thumbnail} style={styles.photo}>
        {icon && <PhotoBadge icon={icon} />}
      </Photo>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: {flex: 1},
});

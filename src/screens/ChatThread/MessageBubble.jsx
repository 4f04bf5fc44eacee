import {useWindowDimensions, View} from 'react-native';

import {Photo} from '../../components/Photo';
import {Text} from '../../components/Text';
import {useOutbox} from '../../session/chat/ChatProvider';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';

const PHOTO_WIDTH_RATIO = 0.52;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

/** The photo and text of a sent or unsent message. */
export function MessageBubble({message: {id, text, image, asset}, isOwn}) {
  const styles = useStyles();
  const outbox = useOutbox();
  const width = useWindowDimensions().width * PHOTO_WIDTH_RATIO;
  const photo = image ?? asset;
  const aspectRatio =
    photo &&
    Math.min(
      Math.max(photo.width / photo.height, MIN_ASPECT_RATIO),
      MAX_ASPECT_RATIO,
    );

  return (
    <>
      {photo && (
        <Photo
          uri={asset?.uri ?? outbox.getLocalUri(id) ?? image.urls.feed}
          style={[
            styles.photo,
            text !== null && styles.captionedPhoto,
            {width, aspectRatio},
          ]}
        />
      )}
      {text !== null && (
        <View style={[styles.bubble, isOwn ? styles.own : styles.incoming]}>
          <Text color={isOwn ? 'onMedia' : 'text'}>{text}</Text>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  photo: {borderRadius: RADIUS.sheet},
  captionedPhoto: {marginBottom: SPACING.xs},
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
    borderRadius: RADIUS.sheet,
  },
  own: {borderBottomRightRadius: RADIUS.tag, backgroundColor: colors.ribbon},
  incoming: {
    borderBottomLeftRadius: RADIUS.tag,
    backgroundColor: colors.surface,
  },
}));

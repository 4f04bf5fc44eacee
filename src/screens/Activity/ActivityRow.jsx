import {View} from 'react-native';

import {Avatar} from '../../components/Avatar';
import {Icon} from '../../components/Icon';
import {Photo} from '../../components/Photo';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatTimeAgo} from '../../format/time';
import {
  createThemedStyles,
  GUTTER,
  RADIUS,
  SPACING,
  TONES,
  useColors,
} from '../../theme';

const IMAGE_SIZE = 44;
const BADGE_SIZE = 24;
const UNREAD_MARK_SIZE = 6;

const APPEARANCE_BY_TYPE = {
  booked: {icon: 'calendar', tone: 'brand'},
  rescheduled: {icon: 'swap-horizontal', tone: 'warning'},
  cancelled: {icon: 'close-circle', tone: 'danger'},
  refunded: {icon: 'card', tone: 'brand'},
  refund_failed: {icon: 'card', tone: 'danger'},
  reminder: {icon: 'alarm', tone: 'warning'},
  team_invite: {icon: 'people', tone: 'brand'},
  tag: {icon: 'pricetag', tone: 'accent'},
  comment: {icon: 'chatbubble', tone: 'accent'},
  follow: {icon: 'person-add', tone: 'accent'},
  review: {icon: 'star', tone: 'warning'},
};
// For a type that a newer server has added.
const DEFAULT_APPEARANCE = {icon: 'notifications', tone: 'brand'};

function TypeIcon({type, size, style}) {
  const styles = useStyles();
  const {icon, tone} = APPEARANCE_BY_TYPE[type] ?? DEFAULT_APPEARANCE;
  const backgroundColor = useColors()[TONES[tone].background];
  return (
    <View
      style={[
        styles.disc,
        {width: size, height: size, backgroundColor},
        style,
      ]}>
      <Icon name={icon} size={size / 2} color={TONES[tone].foreground} />
    </View>
  );
}

export function ActivityRow({notification, isUnread, onPress}) {
  const styles = useStyles();
  const {type, title, body, actor, thumbnailUrl, createdAt} = notification;
  const timeAgo = formatTimeAgo(createdAt);
  return (
    <Touchable
      aria-label={`${isUnread ? 'Unread. ' : ''}${title}. ${body} ${timeAgo}`}
      style={styles.row}
      onPress={onPress}>
      <View>
        {isUnread && <View style={styles.unreadMark} />}
        {actor ? (
          <>
            <Avatar user={actor} size={IMAGE_SIZE} />
            <TypeIcon type={type} size={BADGE_SIZE} style={styles.badge} />
          </>
        ) : (
          <TypeIcon type={type} size={IMAGE_SIZE} />
        )}
      </View>
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text weight="semibold">{title}</Text>
          <Text variant="caption" color={isUnread ? 'brand' : 'textMuted'}>
            {timeAgo}
          </Text>
        </View>
        <Text variant="small" color={isUnread ? 'text' : 'textMuted'}>
          {body}
        </Text>
      </View>
      {thumbnailUrl !== null && (
        <Photo uri={thumbnailUrl} style={styles.thumbnail} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
  },
  unreadMark: {
    position: 'absolute',
    top: (IMAGE_SIZE - UNREAD_MARK_SIZE) / 2,
    left: -(GUTTER + UNREAD_MARK_SIZE) / 2,
    width: UNREAD_MARK_SIZE,
    height: UNREAD_MARK_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.brand,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    borderWidth: 2,
    borderColor: colors.background,
  },
  text: {flex: 1},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  thumbnail: {
    width: IMAGE_SIZE,
    height: IMAGE_SIZE,
    borderRadius: RADIUS.control,
  },
}));

import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useWindowDimensions, View} from 'react-native';

import {formatDate, formatRelativeDate, getLocalDate} from '../../format/dates';
import {formatPrice} from '../../format/money';
import {formatDuration, formatZonedTime} from '../../format/time';
import {useIsOnline} from '../../hooks/useIsOnline';
import {refreshPost} from '../../queries/posts';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  GUTTER,
  SPACING,
  TOUCH_TARGET,
} from '../../theme';
import {Button} from '../Button';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {TextWithDetail} from './TextWithDetail';

const MAX_NARROW_WIDTH = 360;

function formatAvailability(service, {isNarrow}) {
  const {nextSlot, timezone, durationMin, businessName} = service;
  // A cached post can outlive its nextSlot.
  if (!nextSlot || Date.parse(nextSlot) < Date.now()) {
    return `${formatDuration(durationMin)} at ${businessName}`;
  }
  const date = getLocalDate(nextSlot, timezone);
  const dayLabel = formatRelativeDate(date, timezone);
  const isRelative = dayLabel !== formatDate(date);
  const prefix = isRelative && !isNarrow ? 'Next opening' : 'Next:';
  const day = isRelative ? dayLabel.toLowerCase() : dayLabel;
  return `${prefix} ${day}, ${formatZonedTime(nextSlot, timezone)}`;
}

/** The linked service of `post`, with its price and next opening. */
export function BookLookStrip({post}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width <= MAX_NARROW_WIDTH;
  const isInline = fontScale <= COMPACT_FONT_SCALE;
  const {service} = post;

  function openBooking() {
    // The booking may take nextSlot, so the post refreshes when the user returns.
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      refreshPost(queryClient, post.id);
    });
    navigation.navigate('Booking', {
      businessId: service.businessId,
      serviceId: service.id,
      staffUserId: service.staffUserId ?? undefined,
      postId: post.id,
      lookUrl: post.coverUrls?.thumbnail,
    });
  }

  return (
    <View style={[styles.strip, isInline && styles.inlineStrip]}>
      <Touchable
        accessibilityHint={`Opens ${service.businessName}`}
        style={[styles.service, isInline && styles.inlineService]}
        onPress={() =>
          navigation.navigate('Provider', {businessId: service.businessId})
        }>
        <TextWithDetail
          variant={isNarrow ? 'small' : 'body'}
          weight="semibold"
          text={service.name}
          detail={formatPrice(service.priceCents, service.currency)}
        />
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {isOnline
            ? formatAvailability(service, {isNarrow})
            : 'Connect to book'}
        </Text>
      </Touchable>
      <Button
        isCompact
        requiresConnection
        label="Book this look"
        onPress={openBooking}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.brandSurface,
  },
  inlineStrip: {flexDirection: 'row', alignItems: 'center'},
  service: {justifyContent: 'center', minHeight: TOUCH_TARGET},
  inlineService: {flex: 1},
}));

import {View} from 'react-native';

import {CountBadge} from '../components/CountBadge';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {useIsKeyboardVisible} from '../hooks/useIsKeyboardVisible';
import {useUnreadCounts} from '../queries/unreadCounts';
import {COMPACT_FONT_SCALE, createThemedStyles, SPACING} from '../theme';

const TAB_ICONS = {
  Discover: 'search',
  Feed: 'sparkles',
  Bookings: 'calendar',
  Chats: 'chatbubble',
  Profile: 'person',
};

function TabButton({name, isSelected, badgeCount, onPress}) {
  const styles = useStyles();
  const color = isSelected ? 'brand' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${name}, ${badgeCount} unread` : name}
      style={styles.tab}
      onPress={onPress}>
      <View>
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          color={color}
        />
        <CountBadge count={badgeCount} />
      </View>
      <Text
        variant="caption"
        color={color}
        weight={isSelected ? 'semibold' : 'regular'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {name}
      </Text>
    </Touchable>
  );
}

export function TabBar({state, navigation, insets}) {
  const styles = useStyles();
  const unreadCounts = useUnreadCounts();
  const isKeyboardVisible = useIsKeyboardVisible();

  function selectTab(route) {
    // Lists scroll to the top on tabPress.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name, route.params);
  }

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name}
          isSelected={index === state.index}
          badgeCount={route.name === 'Chats' ? unreadCounts.chats : 0}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
}));

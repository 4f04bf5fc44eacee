import {ScrollView} from 'react-native';

import {createThemedStyles, SPACING, TOUCH_TARGET} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** `tabs` are `{value, label}`. They share the width, and scroll if they exceed it. */
export function UnderlineTabs({tabs, selectedValue, onSelect}) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}>
      {tabs.map(({value, label}) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selectedTab]}
            onPress={() => onSelect(value)}>
            <Text
              color={isSelected ? 'brand' : 'textMuted'}
              weight={isSelected ? 'semibold' : 'regular'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  content: {flexGrow: 1, paddingHorizontal: SPACING.sm},
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 2,
    borderColor: colors.transparent,
  },
  selectedTab: {borderColor: colors.brand},
}));

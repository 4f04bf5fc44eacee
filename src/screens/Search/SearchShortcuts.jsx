import {ScrollView, StyleSheet, View} from 'react-native';

import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Illustration} from '../../components/Illustration';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {CATEGORIES} from '../../format/categories';
import {useRecentSearches} from '../../queries/discoveryPreferences';
import {GUTTER, RADIUS, SPACING, TOUCH_TARGET} from '../../theme';

/** Recent searches and the categories, shown while the field is empty. */
export function SearchShortcuts({onSearch, onCategorySelect}) {
  const {recentSearches, removeRecentSearch} = useRecentSearches();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag">
      {recentSearches.length > 0 && <SectionHeader title="Recent" />}
      {recentSearches.map(searchText => (
        <View key={searchText} style={styles.recentSearch}>
          <ListRow
            leading={<Icon name="time-outline" size={22} color="textMuted" />}
            title={searchText}
            trailing={null}
            style={styles.recentSearchRow}
            onPress={() => onSearch(searchText)}
          />
          <IconButton
            icon="close"
            label={`Remove ${searchText}`}
            size={18}
            color="textMuted"
            onPress={() => removeRecentSearch(searchText)}
          />
        </View>
      ))}
      <SectionHeader title="Browse" />
      <View style={styles.categories}>
        {Object.entries(CATEGORIES).map(([category, {label, illustration}]) => (
          <Touchable
            key={category}
            style={styles.category}
            onPress={() => onCategorySelect(category)}>
            <Illustration name={illustration} style={styles.illustration} />
            <Text variant="small" weight="semibold" align="center">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  recentSearch: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
  },
  recentSearchRow: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    paddingVertical: SPACING.sm,
  },
  categories: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    paddingHorizontal: GUTTER - SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  category: {width: '33.3%', gap: SPACING.xs, paddingHorizontal: SPACING.xs},
  illustration: {aspectRatio: 1, borderRadius: RADIUS.control},
});

import {useState} from 'react';
import {useController} from 'react-hook-form';
import {ScrollView, StyleSheet, View} from 'react-native';

import {searchTimezones} from './searchTimezones';
import {BottomSheet} from '../../components/BottomSheet';
import {EmptyState} from '../../components/EmptyState';
import {SelectField} from '../../components/form/SelectField';
import {OptionRow} from '../../components/OptionRow';
import {SearchField} from '../../components/SearchField';
import {
  formatTimezoneCity,
  formatTimezoneRegion,
} from '../../format/businessSettings';
import {joinDetails} from '../../format/text';
import {formatTime, MINUTE_MS} from '../../format/time';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useSheet} from '../../hooks/useSheet';
import {GUTTER, SPACING} from '../../theme';

function TimezoneSearch({timezone, countryCode, now, onSelect}) {
  const [searchText, setSearchText] = useState('');
  const names = searchTimezones(searchText, {timezone, countryCode});
  return (
    <View style={styles.search}>
      <SearchField
        label="Search by city"
        value={searchText}
        style={styles.searchField}
        onChangeText={setSearchText}
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        {names.map(name => (
          <OptionRow
            key={name}
            title={formatTimezoneCity(name)}
            subtitle={joinDetails(
              formatTimezoneRegion(name),
              `${formatTime(now, name)} now`,
            )}
            isSelected={name === timezone}
            onPress={() => onSelect(name)}
          />
        ))}
        {names.length === 0 && (
          <EmptyState
            icon="globe-outline"
            title="No time zone found"
            message="Try the largest city that keeps the same time as you."
          />
        )}
      </ScrollView>
    </View>
  );
}

/** The form's `timezone` field. */
export function TimezoneField({control, countryCode}) {
  const sheet = useSheet();
  const now = useCurrentTime(MINUTE_MS);
  const {field, fieldState} = useController({control, name: 'timezone'});

  function selectTimezone(timezone) {
    sheet.close();
    field.onChange(timezone);
  }

  return (
    <>
      <SelectField
        label="Time zone"
        valueText={formatTimezoneCity(field.value)}
        hint={`It's ${formatTime(now, field.value)} there. Your hours and calendar use this time.`}
        errorMessage={fieldState.error?.message}
        onPress={sheet.open}
      />
      <BottomSheet {...sheet.props} hasOwnScrollView title="Time zone">
        <TimezoneSearch
          timezone={field.value}
          countryCode={countryCode}
          now={now}
          onSelect={selectTimezone}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the search field still while the results change.
  search: {height: 560, flexShrink: 1},
  searchField: {marginHorizontal: GUTTER, marginBottom: SPACING.sm},
});

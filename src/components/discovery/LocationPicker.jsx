import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {ActivityIndicator, Keyboard, StyleSheet, View} from 'react-native';

import {LocalitySuggestions} from './LocalitySuggestions';
import {LocationErrorNotice} from './LocationErrorNotice';
import {useDeviceLocationMutation} from './useDeviceLocationMutation';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {getLocalitySearchQueryOptions} from '../../queries/localities';
import {GUTTER, SPACING, useColors} from '../../theme';
import {ListRow} from '../ListRow';
import {SearchField} from '../SearchField';

function DeviceLocationRow({onSelect}) {
  const colors = useColors();
  const {mutate, isPending, error} = useDeviceLocationMutation();
  return (
    <>
      <ListRow
        icon="navigate"
        color="brand"
        title="Use my current location"
        aria-busy={isPending}
        disabled={isPending}
        trailing={
          isPending && <ActivityIndicator aria-hidden color={colors.brand} />
        }
        onPress={() => mutate({shouldPrompt: true}, {onSuccess: onSelect})}
      />
      {error && <LocationErrorNotice error={error} style={styles.inset} />}
    </>
  );
}

/** A city-or-postcode field with suggestions. Calls `onSelect` with a filter location. */
export function LocationPicker({autoFocus, style, onSelect}) {
  const queryClient = useQueryClient();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  // LocalitySuggestions observes the same query, and shows a failure or an empty result.
  const bestMatchMutation = useMutation({
    mutationFn: () => queryClient.query(getLocalitySearchQueryOptions(text)),
  });

  function selectLocation(location) {
    Keyboard.dismiss();
    onSelect(location);
  }

  function selectLocality({name, lat, lng}) {
    selectLocation({source: 'locality', name, lat, lng});
  }

  function changeText(nextText) {
    bestMatchMutation.reset();
    setText(nextText);
  }

  function selectBestMatch() {
    if (text.trim() !== '') {
      bestMatchMutation.mutate(undefined, {
        onSuccess: ({items}) => items.length > 0 && selectLocality(items[0]),
      });
    }
  }

  return (
    <View style={style}>
      <SearchField
        label="City or postcode"
        value={text}
        autoFocus={autoFocus}
        autoCapitalize="words"
        textContentType="addressCityAndState"
        submitBehavior="submit"
        style={[styles.inset, styles.field]}
        onChangeText={changeText}
        onSubmitEditing={selectBestMatch}
      />
      {searchText === '' ? (
        <DeviceLocationRow onSelect={selectLocation} />
      ) : (
        <LocalitySuggestions
          searchText={searchText}
          onSelect={selectLocality}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inset: {marginHorizontal: GUTTER},
  field: {marginBottom: SPACING.xs},
});

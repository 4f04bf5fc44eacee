import {ScrollView, StyleSheet, View} from 'react-native';

import {LocationPicker} from './LocationPicker';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {SPACING} from '../../theme';
import {EmptyState} from '../EmptyState';

/** Asks for a city or postcode. The introduction makes room for suggestions above the keyboard. */
export function LocationPrompt({onSelect}) {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {!isKeyboardVisible && (
        <View>
          <EmptyState
            illustration="salon"
            title="Where should we look?"
            message="We can't see your location. Enter a city or postcode to find salons and artists there."
          />
        </View>
      )}
      <LocationPicker onSelect={onSelect} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: SPACING.lg},
});

import {StyleSheet} from 'react-native';

import {Illustration} from './Illustration';
import {Photo} from './Photo';
import {CATEGORIES} from '../format/categories';

/** A Photo that falls back to the illustration of the business's first category. */
export function BusinessPhoto({categories, ...photoProps}) {
  const {illustration} = CATEGORIES[categories[0]];
  return (
    <Photo
      fallback={
        <Illustration name={illustration} style={StyleSheet.absoluteFill} />
      }
      {...photoProps}
    />
  );
}

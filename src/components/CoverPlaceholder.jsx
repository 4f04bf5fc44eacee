import {StyleSheet, View} from 'react-native';

import {CATEGORIES} from '../format/categories';
import {createThemedStyles, RADIUS, SPACING} from '../theme';
import {Illustration} from './Illustration';

/** The `fallback` of a wide Photo. It shows the portrait illustration whole, where BusinessPhoto would crop it. */
export function CoverPlaceholder({categories}) {
  const styles = useStyles();
  const sideArch = <View style={[styles.arch, styles.sideArch]} />;
  return (
    <View style={[StyleSheet.absoluteFill, styles.background]}>
      {sideArch}
      <Illustration
        name={CATEGORIES[categories[0]].illustration}
        style={styles.arch}
      />
      {sideArch}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  background: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACING.sm,
    backgroundColor: colors.brandSurface,
  },
  arch: {
    height: '80%',
    aspectRatio: 4 / 5,
    borderTopLeftRadius: RADIUS.full,
    borderTopRightRadius: RADIUS.full,
  },
  sideArch: {
    height: '56%',
    backgroundColor: colors.brandHighlight,
    opacity: 0.2,
  },
}));

import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Illustration} from '../../components/Illustration';
import {RADIUS, SPACING} from '../../theme';

const MIN_TWO_ROW_HEIGHT = 700;

const COLUMNS = [
  {top: 'lashes', bottom: 'spa'},
  {top: 'hair', bottom: 'salon', isCenter: true},
  {top: 'nails', bottom: 'tattoo'},
];

/** Three arched columns that fill the available height and run off both edges. */
export function WelcomeCollage() {
  const windowSize = useWindowDimensions();
  const width = windowSize.width * 0.375;
  const hasSecondRow = windowSize.height >= MIN_TWO_ROW_HEIGHT;
  const archStyle = {
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
  };
  return (
    <View style={styles.collage}>
      {COLUMNS.map(({top, bottom, isCenter}) => (
        <View
          key={top}
          style={[styles.column, {width}, !isCenter && styles.sideColumn]}>
          <Illustration
            name={top}
            style={[styles.tile, archStyle, !isCenter && styles.tallTile]}
          />
          {hasSecondRow && <Illustration name={bottom} style={styles.tile} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  collage: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 128,
    overflow: 'hidden',
  },
  column: {gap: SPACING.sm},
  sideColumn: {paddingTop: SPACING.xxl},
  tile: {flex: 1, borderRadius: RADIUS.control},
  tallTile: {flex: 1.3},
});

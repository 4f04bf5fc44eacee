import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme';

// The part of a video's progress bar that its compression fills.
const COMPRESSION_WEIGHT = 0.3;

function describeProgress({phase, assetUri, fraction}, assets) {
  const assetIndex = assets.findIndex(({uri}) => uri === assetUri);
  // The poster and the post itself follow the last asset.
  if (assetIndex === -1) {
    return {label: 'Finishing up', totalFraction: 1};
  }
  if (assets[assetIndex].type === 'photo') {
    return {
      label: `Uploading photo ${assetIndex + 1} of ${assets.length}`,
      totalFraction: (assetIndex + fraction) / assets.length,
    };
  }
  return phase === 'preparing'
    ? {label: 'Preparing video', totalFraction: fraction * COMPRESSION_WEIGHT}
    : {
        label: 'Uploading video',
        totalFraction: COMPRESSION_WEIGHT + fraction * (1 - COMPRESSION_WEIGHT),
      };
}

export function UploadProgress({progress, assets, onCancel}) {
  const {label, totalFraction} = describeProgress(progress, assets);
  const percentage = Math.round(totalFraction * 100);
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.progress}>
        <View style={styles.labels}>
          <Text variant="small" weight="semibold" style={styles.label}>
            {label}
          </Text>
          <Text variant="small" color="textMuted">
            {percentage}%
          </Text>
        </View>
        <ProgressBar fraction={totalFraction} />
      </View>
      <Button
        isCompact
        variant="secondary"
        label="Cancel"
        aria-label="Cancel upload"
        isDisabled={progress.phase === 'creating'}
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  progress: {flex: 1, gap: SPACING.sm},
  labels: {flexDirection: 'row', gap: SPACING.sm},
  label: {flex: 1},
});

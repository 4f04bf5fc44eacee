import {View} from 'react-native';

import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Photo} from '../../components/Photo';
import {PhotoPill} from '../../components/PhotoPill';
import {Ribbon} from '../../components/Ribbon';
import {Touchable} from '../../components/Touchable';
import {formatCountdown, SECOND_MS} from '../../format/time';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';

export const ASSET_TILE_WIDTH = 134;

const STATUS_ICONS = {
  uploaded: {name: 'checkmark-circle', color: 'brand'},
  rejected: {name: 'alert-circle', color: 'danger'},
};

/** A picked file with its controls. `status` is 'uploaded', 'rejected' or undefined. */
export function AssetTile({
  asset,
  previewUri,
  index,
  assetCount,
  status,
  isDisabled,
  onPress,
  onMove,
  onRemove,
}) {
  const styles = useStyles();
  const isVideo = asset.type === 'video';
  const name = isVideo ? 'video' : `photo ${index + 1}`;
  const canReorder = assetCount > 1;

  return (
    <View style={[styles.tile, status === 'rejected' && styles.rejectedTile]}>
      <Touchable
        aria-label={status ? `View ${name}, ${status}` : `View ${name}`}
        disabled={isDisabled}
        onPress={onPress}>
        <Photo uri={previewUri} style={styles.photo}>
          {canReorder && index === 0 && <Ribbon label="Cover" />}
          {canReorder && <PhotoPill label={`${index + 1} / ${assetCount}`} />}
          {isVideo && (
            <PhotoPill
              icon="play"
              label={formatCountdown(
                Math.round(asset.durationSeconds) * SECOND_MS,
              )}
            />
          )}
          {status && (
            <View style={styles.statusDisc}>
              <Icon {...STATUS_ICONS[status]} />
            </View>
          )}
        </Photo>
      </Touchable>
      <View style={styles.controls}>
        {canReorder && (
          <IconButton
            icon="chevron-back"
            size={20}
            label={`Move ${name} earlier`}
            isDisabled={isDisabled || index === 0}
            onPress={() => onMove(index - 1)}
          />
        )}
        <IconButton
          icon="trash-outline"
          size={20}
          label={`Remove ${name}`}
          isDisabled={isDisabled}
          onPress={onRemove}
        />
        {canReorder && (
          <IconButton
            icon="chevron-forward"
            size={20}
            label={`Move ${name} later`}
            isDisabled={isDisabled || index === assetCount - 1}
            onPress={() => onMove(index + 1)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    width: ASSET_TILE_WIDTH,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
  },
  rejectedTile: {
    borderColor: colors.danger,
    backgroundColor: colors.dangerSurface,
  },
  photo: {aspectRatio: 4 / 5},
  statusDisc: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderRadius: RADIUS.full,
    backgroundColor: colors.background,
  },
  controls: {flexDirection: 'row', justifyContent: 'space-evenly'},
}));

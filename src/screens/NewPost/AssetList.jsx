import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {ActivityIndicator, ScrollView, View} from 'react-native';

import {ASSET_TILE_WIDTH, AssetTile} from './AssetTile';
import LIMITS from '../../api/limits.json';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {
  createThemedStyles,
  GUTTER,
  RADIUS,
  SPACING,
  useColors,
} from '../../theme';

const TILE_GAP = SPACING.sm;

function AddPhotosTile({isPending, onPress}) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label="Add photos"
      aria-busy={isPending}
      disabled={isPending}
      style={styles.addTile}
      onPress={onPress}>
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors.brand} />
      ) : (
        <Icon name="add-circle-outline" size={32} color="brand" />
      )}
      <Text weight="semibold" color="brand" align="center">
        Add
      </Text>
    </Touchable>
  );
}

/** The draft's photos or video in a scrolling row. `onChange` receives changes to the draft. */
export function AssetList({
  draft,
  rejectedUri,
  isDisabled,
  isPicking,
  onAddPress,
  onChange,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isReducedMotion = useReducedMotion();
  const scrollViewRef = useRef(null);
  const {assets, poster, uploadKeyByUri} = draft;
  const canAddPhotos =
    !isDisabled && !poster && assets.length < LIMITS.maxPostPhotoCount;
  const rejectedIndex = assets.findIndex(({uri}) => uri === rejectedUri);

  function scrollToTile(index) {
    scrollViewRef.current.scrollTo({
      x: Math.max(0, index - 0.5) * (ASSET_TILE_WIDTH + TILE_GAP),
      animated: !isReducedMotion,
    });
  }

  const revealTile = useEffectEvent(scrollToTile);
  useEffect(() => {
    if (rejectedIndex >= 0) {
      revealTile(rejectedIndex);
    }
  }, [rejectedIndex]);

  function moveAsset(asset, targetIndex) {
    const reorderedAssets = assets.filter(other => other !== asset);
    reorderedAssets.splice(targetIndex, 0, asset);
    onChange({assets: reorderedAssets});
    scrollToTile(targetIndex);
  }

  function removeAsset(asset) {
    onChange({
      assets: assets.filter(other => other !== asset),
      poster: null,
      // iOS reuses the uri for the next video with the same file name.
      uploadKeyByUri: {...uploadKeyByUri, [asset.uri]: undefined},
    });
  }

  function openViewer(initialIndex) {
    const items = assets.map(({type, uri, width, height}) => ({
      type,
      url: uri,
      width,
      height,
    }));
    navigation.navigate('MediaViewer', {items, initialIndex});
  }

  function getStatus({uri}) {
    if (uri === rejectedUri) {
      return 'rejected';
    }
    return uploadKeyByUri[uri] ? 'uploaded' : undefined;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}>
      {assets.map((asset, index) => (
        <AssetTile
          key={asset.uri}
          asset={asset}
          previewUri={(poster ?? asset).uri}
          index={index}
          assetCount={assets.length}
          status={getStatus(asset)}
          isDisabled={isDisabled}
          onPress={() => openViewer(index)}
          onMove={targetIndex => moveAsset(asset, targetIndex)}
          onRemove={() => removeAsset(asset)}
        />
      ))}
      {poster && (
        <View style={styles.videoNote}>
          <Text weight="semibold">Your video</Text>
          <Text variant="small" color="textMuted">
            Tap it to play. Its first frame is the cover.
          </Text>
        </View>
      )}
      {canAddPhotos && (
        <AddPhotosTile isPending={isPicking} onPress={onAddPress} />
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: {marginHorizontal: -GUTTER},
  content: {flexGrow: 1, gap: TILE_GAP, paddingHorizontal: GUTTER},
  videoNote: {
    flexGrow: 1,
    justifyContent: 'center',
    width: ASSET_TILE_WIDTH,
    paddingLeft: SPACING.sm,
  },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    flexGrow: 1,
    minWidth: 60,
    maxWidth: ASSET_TILE_WIDTH,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.brandSurface,
  },
}));

import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {ActivityIndicator, ScrollView} from 'react-native';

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

function AddPhotosTile({remainingCount, isPending, onPress}) {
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
        Add photos
      </Text>
      <Text variant="small" color="textMuted" align="center">
        Up to {remainingCount} more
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
  const remainingCount = poster ? 0 : LIMITS.maxPostPhotoCount - assets.length;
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
      {remainingCount > 0 && !isDisabled && (
        <AddPhotosTile
          remainingCount={remainingCount}
          isPending={isPicking}
          onPress={onAddPress}
        />
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: {marginHorizontal: -GUTTER},
  content: {gap: TILE_GAP, paddingHorizontal: GUTTER},
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    width: ASSET_TILE_WIDTH,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.brandSurface,
  },
}));

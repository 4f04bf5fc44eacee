import {useNavigation} from '@react-navigation/native';
import {ScrollView, StyleSheet} from 'react-native';

import {BrandGradient} from '../../components/BrandGradient';
import {
  TILE_ASPECT_RATIO,
  TrendingTile,
} from '../../components/discovery/TrendingTile';
import {SectionHeader} from '../../components/SectionHeader';
import {Skeleton, SkeletonBox} from '../../components/skeleton/Skeleton';
import {TextButton} from '../../components/TextButton';
import {GUTTER, SPACING} from '../../theme';

const TILE_WIDTH = 100;
const MAX_TILE_COUNT = 10;

export function TrendingTilesSkeleton() {
  return (
    <Skeleton style={[styles.tiles, styles.clipped]}>
      {[0, 1, 2, 3].map(index => (
        <SkeletonBox
          key={index}
          width={TILE_WIDTH}
          height={TILE_WIDTH / TILE_ASPECT_RATIO}
        />
      ))}
    </Skeleton>
  );
}

/** Renders nothing when `query` is empty or has failed: the cards below carry those states. */
export function TrendingBand({query, category}) {
  const navigation = useNavigation();
  const posts = query.data?.slice(0, MAX_TILE_COUNT) ?? [];
  if (posts.length === 0 && !query.isLoading) {
    return null;
  }
  return (
    <BrandGradient>
      <SectionHeader title="Trending near you">
        <TextButton
          label="See all"
          onPress={() => navigation.navigate('TrendingLooks', {category})}
        />
      </SectionHeader>
      {query.isLoading ? (
        <TrendingTilesSkeleton />
      ) : (
        <ScrollView
          key={category}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.tiles}>
          {posts.map(post => (
            <TrendingTile key={post.id} post={post} style={styles.tile} />
          ))}
        </ScrollView>
      )}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: GUTTER},
  clipped: {overflow: 'hidden'},
  tile: {width: TILE_WIDTH},
});

import {StyleSheet, View} from 'react-native';

import {NoResultsState} from '../../components/discovery/NoResultsState';
import {
  TILE_ASPECT_RATIO,
  TrendingTile,
} from '../../components/discovery/TrendingTile';
import {PaginatedList} from '../../components/PaginatedList';
import {Skeleton, SkeletonBox} from '../../components/skeleton/Skeleton';
import {Text} from '../../components/Text';
import {CATEGORIES} from '../../format/categories';
import {useTrendingPostsQuery} from '../../queries/discovery';
import {GUTTER, SPACING} from '../../theme';

function renderTile({item: post}) {
  return (
    <TrendingTile post={post} style={styles.cell}>
      <View>
        <Text weight="semibold" numberOfLines={1}>
          {post.service.name}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={1}>
          {post.service.businessName}
        </Text>
      </View>
    </TrendingTile>
  );
}

export function TrendingGridSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({length: 6}, (_, index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell]}>
          <SkeletonBox height="auto" style={styles.skeletonPhoto} />
          <SkeletonBox width="70%" />
          <SkeletonBox width="50%" height={12} />
        </View>
      ))}
    </Skeleton>
  );
}

export function TrendingGrid({search}) {
  return (
    <PaginatedList
      query={useTrendingPostsQuery(search)}
      numColumns={2}
      renderItem={renderTile}
      contentContainerStyle={styles.content}
      skeleton={<TrendingGridSkeleton />}
      emptyState={
        <NoResultsState
          illustration={CATEGORIES[search.category]?.illustration ?? 'hair'}
          subject="looks"
          radiusKm={search.radiusKm}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER - SPACING.xs},
  cell: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  skeleton: {flexDirection: 'row', flexWrap: 'wrap'},
  skeletonCell: {width: '50%'},
  skeletonPhoto: {aspectRatio: TILE_ASPECT_RATIO},
});

import {StyleSheet, View} from 'react-native';

import {
  POST_GRID_COLUMN_COUNT,
  PostGridTile,
} from '../../components/post/PostGridTile';

/** The tabs share one FlashList, which keeps stale row heights when numColumns changes. */
export function groupPostsIntoRows(posts = []) {
  const rowCount = Math.ceil(posts.length / POST_GRID_COLUMN_COUNT);
  return Array.from({length: rowCount}, (_, rowIndex) => {
    const startIndex = rowIndex * POST_GRID_COLUMN_COUNT;
    return {
      id: posts[startIndex].id,
      posts: posts.slice(startIndex, startIndex + POST_GRID_COLUMN_COUNT),
    };
  });
}

export function PostGridRow({posts}) {
  return (
    <View style={styles.row}>
      {posts.map((post, columnIndex) => (
        <PostGridTile key={columnIndex} post={post} style={styles.tile} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  tile: {width: `${100 / POST_GRID_COLUMN_COUNT}%`},
});

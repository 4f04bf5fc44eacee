import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Divider} from '../../components/Divider';
import {ListRow} from '../../components/ListRow';
import {Photo} from '../../components/Photo';
import {hasDisplayableData} from '../../components/QueryBoundary';
import {RowListSkeleton} from '../../components/skeleton/RowListSkeleton';
import {RADIUS, SPACING} from '../../theme';

const COVER_SIZE = 60;

/** The post that the comments are about. The list below it reports any failure. */
export function PostSummaryRow({postQuery}) {
  const navigation = useNavigation();
  const post = postQuery.data;
  return (
    <View style={styles.container}>
      {postQuery.isLoading && (
        <RowListSkeleton
          rowCount={1}
          avatarSize={COVER_SIZE}
          avatarRadius={RADIUS.control}
        />
      )}
      {hasDisplayableData(postQuery) && (
        <ListRow
          leading={
            <Photo uri={post.coverUrls?.thumbnail} style={styles.cover} />
          }
          title={post.author.displayName}
          subtitle={post.caption}
          onPress={() =>
            navigation.navigate('Post', {postId: post.id}, {pop: true})
          }
        />
      )}
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingBottom: SPACING.lg},
  cover: {width: COVER_SIZE, height: COVER_SIZE, borderRadius: RADIUS.control},
});

import {useState} from 'react';

import {FeedEmptyState} from './FeedEmptyState';
import {FeedList} from './FeedList';
import {ActivityButton} from '../../components/ActivityButton';
import {CategoryChips} from '../../components/CategoryChips';
import {IconButton} from '../../components/IconButton';
import {PostMenu} from '../../components/post/PostMenu';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Wordmark} from '../../components/Wordmark';
import {useSheet} from '../../hooks/useSheet';
import {usePostCreatedListener} from '../../queries/postCreation';

export function FeedScreen({navigation}) {
  const [category, setCategory] = useState(null);
  const [createdPostCount, setCreatedPostCount] = useState(0);
  const menuSheet = useSheet();

  usePostCreatedListener(() => {
    setCategory(null);
    setCreatedPostCount(count => count + 1);
  });

  return (
    <Screen>
      <ScreenHeader
        left={
          <IconButton
            icon="add-circle-outline"
            size={26}
            label="New post"
            onPress={() => navigation.navigate('NewPost')}
          />
        }
        right={<ActivityButton />}>
        <Wordmark />
      </ScreenHeader>
      <CategoryChips
        allLabel="For you"
        category={category}
        onChange={setCategory}
      />
      {/* Another category, or the user's new post, starts the list at its top. */}
      <FeedList
        key={`${category}:${createdPostCount}`}
        category={category}
        emptyState={
          <FeedEmptyState
            category={category}
            onClearCategory={() => setCategory(null)}
          />
        }
        onMenuPress={menuSheet.openWith}
      />
      {menuSheet.subject && (
        <PostMenu
          key={menuSheet.subject.id}
          post={menuSheet.subject}
          {...menuSheet.props}
        />
      )}
    </Screen>
  );
}

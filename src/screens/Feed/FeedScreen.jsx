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

export function FeedScreen({navigation}) {
  const [category, setCategory] = useState(null);
  const menu = useSheet();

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
      {/* The key starts each category at its top. */}
      <FeedList
        key={category}
        category={category}
        emptyState={
          <FeedEmptyState
            category={category}
            onClearCategory={() => setCategory(null)}
          />
        }
        onMenuPress={menu.openWith}
      />
      {menu.subject && (
        <PostMenu key={menu.subject.id} post={menu.subject} {...menu.props} />
      )}
    </Screen>
  );
}

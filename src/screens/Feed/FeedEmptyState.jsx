import {useNavigation} from '@react-navigation/native';

import {EmptyState} from '../../components/EmptyState';
import {TextButton} from '../../components/TextButton';
import {CATEGORIES} from '../../format/categories';

export function FeedEmptyState({category, onClearCategory}) {
  const navigation = useNavigation();
  const openNewPost = () => navigation.navigate('NewPost');

  if (category) {
    const {label, illustration} = CATEGORIES[category];
    return (
      <EmptyState
        illustration={illustration}
        title={`No looks in ${label} yet`}
        message="See what else is trending, or be the first to post one."
        actionLabel="See trending looks"
        onActionPress={onClearCategory}>
        <TextButton label="Post a look" onPress={openNewPost} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration="hair"
      title="Your feed starts here"
      message="Trending looks and posts from people you follow will appear here."
      actionLabel="Find providers to follow"
      onActionPress={() => navigation.navigate('Discover')}>
      <TextButton label="Post a look" onPress={openNewPost} />
    </EmptyState>
  );
}

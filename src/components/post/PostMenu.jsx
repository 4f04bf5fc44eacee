import {useNavigation} from '@react-navigation/native';

import {useSheet} from '../../hooks/useSheet';
import {useCurrentUser} from '../../queries/currentUser';
import {
  useDeletePostMutation,
  useRemoveOwnTagMutation,
} from '../../queries/posts';
import {ActionSheet} from '../ActionSheet';
import {ConfirmMutationSheet} from '../ConfirmMutationSheet';
import {BlockUserSheet} from '../safety/BlockUserSheet';
import {ReportSheet} from '../safety/ReportSheet';

/** A post's menu, with the sheets that it opens. `onPostHidden` follows a deletion or a block. */
export function PostMenu({post, onPostHidden, ...sheetProps}) {
  const navigation = useNavigation();
  const currentUserId = useCurrentUser().id;
  const deleteMutation = useDeletePostMutation();
  const removeTagMutation = useRemoveOwnTagMutation();
  const deleteSheet = useSheet();
  const removeTagSheet = useSheet();
  const reportSheet = useSheet();
  const blockSheet = useSheet();
  const isAuthor = post.authorId === currentUserId;

  const authorActions = [
    {
      label: 'Edit caption',
      icon: 'create-outline',
      onPress: () =>
        navigation.navigate('EditCaption', {
          postId: post.id,
          caption: post.caption,
          coverUrl: post.coverUrls?.thumbnail,
        }),
    },
    {
      label: 'Delete post',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: deleteSheet.open,
    },
  ];
  const viewerActions = [
    {label: 'Report post', icon: 'flag-outline', onPress: reportSheet.open},
    {
      label: `Block @${post.author.handle}`,
      icon: 'ban-outline',
      isDestructive: true,
      onPress: blockSheet.open,
    },
  ];
  const actions = [
    post.service && {
      label: `View ${post.service.businessName}`,
      icon: 'storefront-outline',
      onPress: () =>
        navigation.navigate('Provider', {businessId: post.service.businessId}),
    },
    post.taggedUsers.some(user => user.id === currentUserId) && {
      label: 'Remove my tag',
      icon: 'person-remove-outline',
      onPress: removeTagSheet.open,
    },
    ...(isAuthor ? authorActions : viewerActions),
  ];

  return (
    <>
      <ActionSheet
        title={isAuthor ? 'Your post' : `Post by ${post.author.displayName}`}
        actions={actions}
        {...sheetProps}
      />
      <ConfirmMutationSheet
        {...deleteSheet.props}
        title="Delete this post?"
        message="Its likes and comments go with it, and you can't undo this. Bookings made from it stay."
        dismissLabel="Keep post"
        confirmLabel="Delete"
        successMessage="Post deleted"
        mutation={deleteMutation}
        variables={post.id}
        onSuccess={onPostHidden}
      />
      <ConfirmMutationSheet
        {...removeTagSheet.props}
        title="Remove your tag?"
        message="This post will leave your profile's Tagged tab. The tag can't be added back."
        dismissLabel="Keep tag"
        confirmLabel="Remove tag"
        successMessage="Tag removed"
        mutation={removeTagMutation}
        variables={post.id}
      />
      <ReportSheet
        {...reportSheet.props}
        subjectType="post"
        subjectId={post.id}
      />
      <BlockUserSheet
        {...blockSheet.props}
        user={post.author}
        onBlocked={onPostHidden}
      />
    </>
  );
}

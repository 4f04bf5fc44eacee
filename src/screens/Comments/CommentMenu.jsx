import {ActionSheet} from '../../components/ActionSheet';
import {ConfirmMutationSheet} from '../../components/ConfirmMutationSheet';
import {BlockUserSheet} from '../../components/safety/BlockUserSheet';
import {ReportSheet} from '../../components/safety/ReportSheet';
import {useSheet} from '../../hooks/useSheet';
import {useDeleteCommentMutation} from '../../queries/comments';
import {useCurrentUser} from '../../queries/currentUser';

export function CommentMenu({comment, ...sheetProps}) {
  const {author} = comment;
  const isAuthor = useCurrentUser().id === author.id;
  const deleteMutation = useDeleteCommentMutation(comment.postId);
  const deleteSheet = useSheet();
  const reportSheet = useSheet();
  const blockSheet = useSheet();

  const actions = [
    !isAuthor && {
      label: 'Report comment',
      icon: 'flag-outline',
      onPress: reportSheet.open,
    },
    comment.canDelete && {
      label: 'Delete comment',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: deleteSheet.open,
    },
    !isAuthor && {
      label: `Block @${author.handle}`,
      icon: 'ban-outline',
      isDestructive: true,
      onPress: blockSheet.open,
    },
  ];

  return (
    <>
      <ActionSheet
        title={isAuthor ? 'Your comment' : `Comment by ${author.displayName}`}
        actions={actions}
        {...sheetProps}
      />
      <ConfirmMutationSheet
        {...deleteSheet.props}
        title="Delete this comment?"
        message="It will be removed for everyone, and you can't undo this."
        dismissLabel="Keep comment"
        confirmLabel="Delete"
        successMessage="Comment deleted"
        mutation={deleteMutation}
        variables={comment.id}
      />
      <ReportSheet
        {...reportSheet.props}
        subjectType="comment"
        subjectId={comment.id}
      />
      <BlockUserSheet {...blockSheet.props} user={author} />
    </>
  );
}

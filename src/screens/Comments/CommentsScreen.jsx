import {useRef} from 'react';

import {CommentComposer} from './CommentComposer';
import {CommentMenu} from './CommentMenu';
import {CommentRow} from './CommentRow';
import {PostSummaryRow} from './PostSummaryRow';
import {useCommentForm} from './useCommentForm';
import {EmptyState} from '../../components/EmptyState';
import {DiscardChangesSheet} from '../../components/form/DiscardChangesSheet';
import {PaginatedList} from '../../components/PaginatedList';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {RowListSkeleton} from '../../components/skeleton/RowListSkeleton';
import {useSheet} from '../../hooks/useSheet';
import {useCommentsQuery} from '../../queries/comments';
import {usePostQuery} from '../../queries/posts';

function listKnownUsers(post, comments = []) {
  const commenters = comments.map(comment => comment.author);
  return post ? [post.author, ...post.taggedUsers, ...commenters] : commenters;
}

export function CommentsScreen({route}) {
  const {postId} = route.params;
  const postQuery = usePostQuery(postId);
  const commentsQuery = useCommentsQuery(postId);
  const menuSheet = useSheet();
  const listRef = useRef(null);
  const inputRef = useRef(null);
  const {control, submitProps, setParentComment} = useCommentForm({
    postId,
    onSent: () => listRef.current?.scrollToOffset({offset: 0}),
  });
  const knownUsers = listKnownUsers(postQuery.data, commentsQuery.data);
  const isPostAvailable = commentsQuery.error?.status !== 404;

  function startReply(comment) {
    setParentComment(comment);
    inputRef.current.focus();
  }

  return (
    <Screen>
      <ScreenHeader title="Comments" />
      <PaginatedList
        ref={listRef}
        query={commentsQuery}
        ListHeaderComponent={<PostSummaryRow postQuery={postQuery} />}
        renderItem={({item}) => (
          <CommentRow
            comment={item}
            knownUsers={knownUsers}
            onReplyPress={startReply}
            onMenuPress={menuSheet.openWith}
          />
        )}
        skeleton={<RowListSkeleton avatarSize={36} />}
        emptyState={
          <EmptyState
            icon="chatbubble-outline"
            title="No comments yet"
            message="Ask about this look, or say what you love about it."
          />
        }
      />
      {isPostAvailable && (
        <CommentComposer
          control={control}
          submitProps={submitProps}
          inputRef={inputRef}
          onCancelReply={() => setParentComment(null)}
        />
      )}
      {menuSheet.subject && (
        <CommentMenu
          key={menuSheet.subject.id}
          comment={menuSheet.subject}
          {...menuSheet.props}
        />
      )}
      <DiscardChangesSheet control={control} />
    </Screen>
  );
}

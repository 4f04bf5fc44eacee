import {CommentsScreen} from '../../screens/Comments/CommentsScreen';
import {EditCaptionScreen} from '../../screens/EditCaption/EditCaptionScreen';
import {MediaViewerScreen} from '../../screens/MediaViewer/MediaViewerScreen';
import {PostScreen} from '../../screens/Post/PostScreen';

export const FEED_SCREENS = [
  {
    name: 'Post',
    component: PostScreen,
    path: 'posts/:postId',
    idParam: 'postId',
  },
  {
    name: 'Comments',
    component: CommentsScreen,
    path: 'posts/:postId/comments',
    idParam: 'postId',
  },
  {name: 'EditCaption', component: EditCaptionScreen, idParam: 'postId'},
  {
    name: 'MediaViewer',
    component: MediaViewerScreen,
    options: {
      presentation: 'transparentModal',
      animation: 'fade',
      gestureEnabled: false,
    },
  },
];

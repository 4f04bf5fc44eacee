import {ChatThreadScreen} from '../../screens/ChatThread/ChatThreadScreen';

export const CHAT_SCREENS = [
  {
    name: 'ChatThread',
    component: ChatThreadScreen,
    path: 'threads/:threadId',
    idParam: 'threadId',
  },
];

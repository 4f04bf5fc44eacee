import {markMessagesRead} from './markMessagesRead.js';
import {messageReadSchema, messageSendSchema} from './schemas.js';
import {sendMessage} from './sendMessage.js';
import {mountSocketEvents} from '../../realtime/mountSocketEvents.js';

const CHAT_EVENTS = [
  {
    eventName: 'message:send',
    payload: messageSendSchema,
    async handle(dependencies, {caller, payload}) {
      return {message: await sendMessage(dependencies, {caller, ...payload})};
    },
  },
  {
    eventName: 'message:read',
    payload: messageReadSchema,
    async handle(dependencies, {caller, payload}) {
      await markMessagesRead(dependencies, {caller, ...payload});
      return {};
    },
  },
];

export function registerChatEvents(dependencies, socket) {
  mountSocketEvents(dependencies, socket, CHAT_EVENTS);
}

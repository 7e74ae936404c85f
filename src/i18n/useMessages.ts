import { createContext, use } from 'react';

import { type Messages, messagesFor } from './messages';

export const MessagesContext = createContext(messagesFor('en'));

export function useMessages(): Messages {
  return use(MessagesContext);
}

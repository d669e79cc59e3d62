import type { Schemas } from '@/types/api';

export type PushMessage = Schemas['Notification'] | { kind: 'test'; challenge: null };

/** Gets the messages that arrived together, oldest first. */
export type PushHandler = (messages: PushMessage[]) => void;

/** Each method returns the function that undoes it. */
export interface PushService {
  /** Stores this device's token for the user, and starts listening for their messages. */
  register(userId: string): () => void;
  /** Messages wait for as long as there is no handler. */
  onMessage(handler: PushHandler): () => void;
}

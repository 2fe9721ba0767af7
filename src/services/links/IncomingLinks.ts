import type {Unsubscribe} from '@utils/unsubscribe';

export interface IncomingLinks {
  /** Also reports the URL that launched the app. */
  onOpen(listener: (url: string) => void): Unsubscribe;
}

import type {Unsubscribe} from '@utils/unsubscribe';

export interface PushMessage {
  fundId: string;
}

export interface PushGateway {
  register(): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

import type {PushGateway, PushMessage} from '@services/push/PushGateway';
import {createEmitter} from '../../createEmitter';

export interface LocalPushGateway extends PushGateway {
  /** Dropped unless the app has called `register`. */
  emitMessage(message: PushMessage): void;
}

export function createLocalPushGateway(): LocalPushGateway {
  const messages = createEmitter<PushMessage>();
  let isRegistered = false;
  return {
    async register() {
      isRegistered = true;
    },
    onMessage: messages.subscribe,
    emitMessage(message) {
      if (isRegistered) {
        messages.emit(message);
      }
    },
  };
}

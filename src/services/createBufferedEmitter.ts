import type {Unsubscribe} from '@utils/unsubscribe';

interface BufferedEmitter<Value> {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

/**
 * The event that launches the app arrives before anything subscribes, so the
 * latest value emitted without a listener is delivered to the next one, once.
 */
export function createBufferedEmitter<Value>(): BufferedEmitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  let bufferedValue: Value | undefined;

  function emit(value: Value): void {
    bufferedValue = listeners.size === 0 ? value : undefined;
    listeners.forEach(listener => listener(value));
  }

  return {
    emit,
    subscribe(listener) {
      listeners.add(listener);
      if (bufferedValue !== undefined) {
        emit(bufferedValue);
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

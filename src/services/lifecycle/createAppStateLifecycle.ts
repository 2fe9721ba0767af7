import {AppState} from 'react-native';
import type {AppLifecycle} from './AppLifecycle';

export function createAppStateLifecycle(): AppLifecycle {
  return {
    onForeground(listener) {
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'active') {
          listener();
        }
      });
      return () => subscription.remove();
    },
  };
}

import {Linking} from 'react-native';
import {createBufferedEmitter} from '../createBufferedEmitter';
import type {IncomingLinks} from './IncomingLinks';

export function createIncomingLinks(): IncomingLinks {
  const openedUrls = createBufferedEmitter<string>();
  Linking.addEventListener('url', ({url}) => openedUrls.emit(url));

  return {
    onOpen(listener) {
      // Android can start a new activity in a running process. That mounts the
      // app again, with a new launch URL and no `url` event.
      void Linking.getInitialURL().then(url => {
        if (url) {
          openedUrls.emit(url);
        }
      });
      return openedUrls.subscribe(listener);
    },
  };
}

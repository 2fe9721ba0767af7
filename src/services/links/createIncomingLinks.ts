import {Linking} from 'react-native';
import {createBufferedEmitter} from '../createBufferedEmitter';
import type {IncomingLinks} from './IncomingLinks';

export function createIncomingLinks(): IncomingLinks {
  const openedUrls = createBufferedEmitter<string>();

  Linking.addEventListener('url', ({url}) => openedUrls.emit(url));
  void Linking.getInitialURL().then(url => {
    if (url) {
      openedUrls.emit(url);
    }
  });

  return {onOpen: openedUrls.subscribe};
}

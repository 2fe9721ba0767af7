import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from './Connectivity';

export function createNetInfoConnectivity(): Connectivity {
  // By default NetInfo polls a Google address on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe: listener =>
      // An unknown state (null) counts as online so that it never blocks sync.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

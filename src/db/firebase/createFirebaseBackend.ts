import type {Backend} from '../Backend';
import {createAuthGateway} from './authGateway';
import type {FirebaseClients} from './FirebaseClients';
import {createListeners} from './listeners';
import {createRequests} from './requests';
import {createServerApi} from './serverApi';

export function createFirebaseBackend(clients: FirebaseClients): Backend {
  return {
    projectId: clients.projectId,
    auth: createAuthGateway(clients.auth),
    server: createServerApi(clients.functions),
    database: {
      ...createListeners(clients.firestore),
      ...createRequests(clients.firestoreLite),
    },
  };
}

import {configureStore, type Store} from '@reduxjs/toolkit';
import {rootReducer} from './rootReducer';
import type {Services} from './Services';
import {SessionManager} from './session/SessionManager';
import type {AppDispatch, RootState, ThunkContext} from './types';

export type AppStore = Store<RootState> & {dispatch: AppDispatch};

/** The store is idle until `startApp` is dispatched. */
export function createAppStore(services: Services): AppStore {
  const extraArgument: ThunkContext = {
    services,
    sessions: new SessionManager(services, () => store),
    subscribe: listener => store.subscribe(listener),
  };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        // Both checks would walk every entry of every fund on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}

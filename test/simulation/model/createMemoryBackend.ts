import {weakMapMemoize} from '@reduxjs/toolkit';
import * as v from 'valibot';
import type {Backend, ServerApi} from '@db/Backend';
import {REQUEST_SCHEMAS, type CallableName} from '@ledger/api';
import {parseEntry} from '@ledger/documents/entries';
import {isLastOrganizer} from '@ledger/recording/roles';
import {RequestError} from '@utils/RequestError';
import type {Observer} from '@utils/subscribeWithRetry';
import type {FaultInjector} from './FaultInjector';
import type {MemoryServer} from './MemoryServer';
import type {SimulatedAuth} from './SimulatedAuth';
import type {SimulatedNetwork} from './SimulatedNetwork';

type Handler<Value> = (callerId: string) => Value;

const parseEntryOnce = weakMapMemoize(parseEntry);

function requirePermission(isAllowed: boolean) {
  if (!isAllowed) {
    throw new RequestError('permission-denied');
  }
}

/** Connects one device to `server`, with the access checks of firestore.rules and the callables. */
export function createMemoryBackend(
  server: MemoryServer,
  network: SimulatedNetwork,
  auth: SimulatedAuth,
  faults: FaultInjector,
): Backend {
  /** A request keeps the token that it was sent with. */
  function attachToken<Value>(handle: Handler<Value>) {
    const {userId, isTokenExpired} = auth;
    return () => {
      if (isTokenExpired) {
        faults.record('expiredSession');
      }
      if (userId === null || isTokenExpired) {
        throw new RequestError('unauthenticated');
      }
      return handle(userId);
    };
  }

  const sendRequest = <Value>(name: string, handle: Handler<Value>) =>
    network.sendRequest(name, attachToken(handle));
  const watchQuery = <Value>(
    name: string,
    observer: Observer<Value>,
    query: Handler<Value>,
  ) => network.watchQuery(name, attachToken(query), observer);

  function readView(
    callerId: string,
    fundId: string,
    fromSeq = Infinity,
    limit = Infinity,
  ) {
    requirePermission(server.isActiveMember(fundId, callerId));
    const {fund, isFundDeleted, entries, memberships, guests} =
      server.getDocuments(fundId);
    return {
      fund: isFundDeleted ? null : fund,
      entries: entries
        .filter(({seq}) => seq >= fromSeq)
        .slice(0, limit)
        .map(entry => parseEntryOnce(entry)),
      people: {memberships, guests},
    };
  }

  function handleCall(name: CallableName, data: unknown, callerId: string) {
    switch (name) {
      case 'commitEntry': {
        const request = v.parse(REQUEST_SCHEMAS.commitEntry, data);
        if (request.actorId !== callerId) {
          throw new RequestError('unauthenticated');
        }
        return server.commitEntry(request);
      }
      case 'checkFund': {
        const request = v.parse(REQUEST_SCHEMAS.checkFund, data);
        requirePermission(server.isActiveMember(request.fundId, callerId));
        return server.checkFund(request);
      }
      case 'leaveFund': {
        const {fundId} = v.parse(REQUEST_SCHEMAS.leaveFund, data);
        const {fund, people} = readView(callerId, fundId);
        requirePermission(
          fund?.status === 'active' &&
            !isLastOrganizer(people.memberships, callerId),
        );
        faults.record('leave', callerId);
        server.changeMembership(fundId, callerId, 'leave');
        return null;
      }
      case 'deleteAccount':
        server.deleteProfile(callerId);
        return null;
      default:
        throw new Error(`Callable ${name} is not simulated`);
    }
  }

  return {
    projectId: 'simulation',
    auth,
    server: {
      call: (name, data) =>
        sendRequest(name, callerId => handleCall(name, data, callerId)),
    } as ServerApi,
    database: {
      watchProfile: (userId, observer) =>
        watchQuery('watchProfile', observer, callerId => {
          requirePermission(callerId === userId);
          return server.getProfile(userId);
        }),
      watchOwnMemberships: (userId, observer) =>
        watchQuery('watchOwnMemberships', observer, callerId => {
          requirePermission(callerId === userId);
          return server
            .listFundIds()
            .flatMap(fundId => server.getMembership(fundId, userId) ?? []);
        }),
      watchFund: (fundId, {fromSeq, limit}, observer) =>
        watchQuery('watchFund', observer, callerId =>
          readView(callerId, fundId, fromSeq, limit),
        ),
      reconnectListeners: async () => network.reconnectListeners(),
      fetchFund: fundId =>
        sendRequest('fetchFund', callerId => readView(callerId, fundId).fund),
      fetchPeople: fundId =>
        sendRequest(
          'fetchPeople',
          callerId => readView(callerId, fundId).people,
        ),
      fetchMembership: (fundId, userId) =>
        sendRequest('fetchMembership', callerId => {
          requirePermission(
            callerId === userId || server.isActiveMember(fundId, callerId),
          );
          return server.getMembership(fundId, userId);
        }),
      async fetchEntries(fundId, fromSeq, onProgress) {
        const {entries} = await sendRequest('fetchEntries', callerId =>
          readView(callerId, fundId, fromSeq),
        );
        onProgress(entries.length);
        // A direct read never returns the objects that a listener delivered.
        return entries.map(entry => ({...entry}));
      },
      updateDisplayName: () =>
        Promise.reject(new Error('updateDisplayName is not simulated')),
    },
  };
}

import {isLastOrganizer} from '@ledger/recording/roles';
import {USER_IDS, type Action, type Simulation} from './Simulation';

function pickActiveFundId({random, server}: Simulation) {
  const fundId = random.pickItem(server.listFundIds());
  return server.getDocuments(fundId).fund.status === 'active' ? fundId : null;
}

function joinFund(simulation: Simulation, fundId: string, userId: string) {
  const {server} = simulation;
  const membership = server.getMembership(fundId, userId);
  if (membership?.status !== 'active') {
    simulation.record(
      'server',
      membership ? 'rejoin' : 'join',
      `${userId} ${fundId}`,
    );
    server.joinFund(fundId, userId);
  }
}

export const changeMembership: Action = simulation => {
  const {random, server} = simulation;
  const fundId = pickActiveFundId(simulation);
  const userId = random.pickItem(USER_IDS);
  if (
    fundId === null ||
    isLastOrganizer(server.getDocuments(fundId).memberships, userId)
  ) {
    return;
  }
  const membership = server.getMembership(fundId, userId);
  if (membership?.status !== 'active') {
    joinFund(simulation, fundId, userId);
  } else if (random.getBoolean(0.6)) {
    const kind = membership.role === 'member' ? 'promote' : 'stepDown';
    simulation.record('server', 'roleChange', `${kind} ${userId} ${fundId}`);
    server.changeMembership(fundId, userId, kind);
  } else {
    simulation.record('server', 'removal', `${userId} ${fundId}`);
    server.changeMembership(fundId, userId, 'remove');
    if (random.getBoolean(0.5)) {
      setTimeout(
        () => joinFund(simulation, fundId, userId),
        random.getLogUniform(20_000),
      );
    }
  }
};

export const archiveFund: Action = simulation => {
  const fundId = pickActiveFundId(simulation);
  // Archiving ends most of a schedule's activity, so it is rarer than any other action.
  if (fundId !== null && simulation.random.getBoolean(0.3)) {
    simulation.record('server', 'archive', fundId);
    simulation.server.archiveFund(fundId);
  }
};

import {appendEntry} from '@ledger/integrity/chain';
import type {Entry} from '@ledger/documents/entries';
import {getHeadCheckpoint} from '@ledger/documents/funds';
import {buildChain} from '../../ledger/buildChain';
import type {FundDocuments} from '../model/MemoryServer';
import type {Simulation} from './Simulation';

/** `backup` is an earlier state of the same fund, with a lower, validly sealed head. */
type Tampering = (
  current: FundDocuments,
  backup: FundDocuments,
) => Partial<FundDocuments>;

const alterFirstEntry = (entries: readonly Entry[]) =>
  entries.map(entry =>
    entry.seq === 1 ? {...entry, amountMinor: 999} : entry,
  );

/** A device finds these without the triggers' alarm. */
const EVIDENT_TAMPERINGS: Record<string, Tampering> = {
  rollBack: (_current, backup) => backup,
  rewriteChain({fund, entries}) {
    const rewritten = buildChain(alterFirstEntry(entries), fund.founding);
    return {
      entries: rewritten.entries,
      fund: {...fund, headHash: rewritten.fund.headHash},
    };
  },
  changeTarget: ({fund}) => ({fund: {...fund, targetMinor: 1}}),
  demoteOrganizers: ({memberships}) => ({
    memberships: memberships.map(membership => ({
      ...membership,
      role: 'member',
    })),
  }),
  deleteFundDocument: () => ({isFundDeleted: true}),
  deleteAllDocuments: () => ({
    isFundDeleted: true,
    entries: [],
    memberships: [],
    guests: [],
  }),
};

const TAMPERINGS: Record<string, Tampering> = {
  ...EVIDENT_TAMPERINGS,
  alterEntry: ({entries}) => ({entries: alterFirstEntry(entries)}),
  deleteEntry: ({entries}) => ({entries: entries.filter(({seq}) => seq !== 2)}),
  forgeEntry({fund, entries}) {
    const forged = appendEntry(
      fund,
      {...(entries[0] as Entry), clientId: 'forged'},
      0,
    );
    return {fund: forged.fund, entries: [...entries, forged.entry]};
  },
};

export function tamperWithFund(simulation: Simulation, backup: FundDocuments) {
  const {random, server} = simulation;
  const fundId = backup.fund.id;
  const current = server.getDocuments(fundId);
  const areTriggersEnabled = random.getBoolean(0.6);
  const [name, tamper] = random.pickItem(
    Object.entries(areTriggersEnabled ? TAMPERINGS : EVIDENT_TAMPERINGS),
  );
  simulation.record(
    'server',
    'tampering',
    `${name}, triggers ${areTriggersEnabled ? 'on' : 'off'}`,
  );
  simulation.tamperedFundId = fundId;
  server.updateDocuments(fundId, tamper(current, backup));
  if (areTriggersEnabled) {
    setTimeout(
      () => server.auditFund(fundId, [getHeadCheckpoint(current.fund)]),
      random.getLogUniform(10_000),
    );
  }
}

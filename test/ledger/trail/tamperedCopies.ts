import {HEAD_FAULT} from '@ledger/integrity/faults';
import {buildChain} from '../buildChain';
import {
  alterEntry,
  alterFund,
  contribution,
  createContent,
  pledge,
  spending,
} from './replicas';

const gift = createContent({clientId: 'gift', amountMinor: 10_00});
export const original = buildChain([pledge, contribution, spending]);
export const extended = buildChain([pledge, contribution, spending, gift]);

const [first, second, third] = original.entries;

/** Copies of `original`, each tampered with in one way. */
export const tampered = {
  amount: alterEntry(original, 3, {amountMinor: 520_00}),
  link: alterEntry(original, 2, {prevHash: 'f'.repeat(64)}),
  gap: {...original, entries: [first, third]},
  repeat: {
    ...original,
    entries: [first, second, {...second, clientId: 'copy'}, third],
  },
  rollback: buildChain([pledge, contribution]),
  fork: buildChain([pledge, contribution, gift]),
  rewrite: buildChain([{...pledge, amountMinor: 1_00}, contribution, spending]),
  pastHead: {...original, entries: extended.entries},
  unsealed: alterFund(extended, {
    alarm: {...HEAD_FAULT, raisedAt: 0, checkpoints: []},
  }),
  head: alterFund(original, {headHash: 'f'.repeat(64)}),
  target: alterFund(original, {targetMinor: 900_00}),
  currency: alterFund(original, {currency: 'USD'}),
};

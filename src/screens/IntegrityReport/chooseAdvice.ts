import type {integrity} from '@constants/languages/en/integrity';
import type {Findings} from '@ledger/integrity/diagnosis';

interface Advice {
  /** One translation key per paragraph. */
  keys: (keyof typeof integrity.advice)[];
  /** A restore may not clear the status, or there is no record left to restore. */
  shouldOfferNewFund: boolean;
}

/** No advice promises that a restore clears the status: the first fault can hide a permanent one. */
export function chooseAdvice(findings: Findings | null): Advice {
  if (!findings) {
    return {keys: ['meaning', 'fingerprint'], shouldOfferNewFund: false};
  }
  const {cause, kind, isForked} = findings;
  if (cause === 'vanished') {
    return {keys: ['vanished', 'restore'], shouldOfferNewFund: true};
  }
  if (cause === 'unconfirmed') {
    return {keys: ['notShared', 'unconfirmed'], shouldOfferNewFund: true};
  }
  if (cause === 'forbidden') {
    return {keys: ['review', 'forbidden'], shouldOfferNewFund: true};
  }
  if (cause === 'unsealed') {
    return {
      keys: ['review', 'pauseRecording', 'unsealed'],
      shouldOfferNewFund: true,
    };
  }
  if (isForked) {
    return {keys: ['review', 'forked'], shouldOfferNewFund: true};
  }
  return {
    keys:
      kind === 'headMismatch'
        ? ['review', 'pauseRecording', 'restore']
        : ['review', 'restore'],
    shouldOfferNewFund: false,
  };
}

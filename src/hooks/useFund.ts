import {FundContext, type OpenFund} from '@context/FundContext';
import {useAppSelector} from '@store/hooks';
import type {RootState} from '@store/types';
import {useRequiredContext} from './useRequiredContext';

export function useFund(): OpenFund {
  return useRequiredContext(FundContext);
}

/** Runs a per-fund selector for the fund on screen. */
export function useFundSelector<Value>(
  selector: (state: RootState, fundId: string) => Value,
): Value {
  const {fund} = useFund();
  return useAppSelector(state => selector(state, fund.id));
}

import {useEffect, useMemo, type ReactElement, type ReactNode} from 'react';
import {shallowEqual} from 'react-redux';
import {FundContext, type OpenFund} from '@context/FundContext';
import {useIsAfterTransition} from '@hooks/useIsAfterTransition';
import {selectFundDetails} from '@store/funds/fundSelectors';
import {loadFund, openFund} from '@store/funds/fundThunks';
import {selectOwnRole} from '@store/funds/peopleSelectors';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {markFundSeen} from '@store/session/preferenceThunks';
import {selectLastSeenSeq, selectUserId} from '@store/session/sessionSlice';
import {FundUnavailable} from './FundUnavailable';

interface FundProviderProps {
  fundId: string;
  children: ReactNode;
}

/** Renders `children` only while the device has the fund, so that they need not check. */
export function FundProvider({
  fundId,
  children,
}: FundProviderProps): ReactElement {
  const dispatch = useAppDispatch();
  const fund = useAppSelector(
    state => selectFundDetails(state, fundId),
    shallowEqual,
  );
  const role = useAppSelector(state => selectOwnRole(state, fundId));
  const userId = useAppSelector(selectUserId);
  const isFirstVisit = useAppSelector(
    state => fund !== undefined && selectLastSeenSeq(state, fundId) === null,
  );
  const isAfterTransition = useIsAfterTransition();

  useEffect(() => dispatch(loadFund(fundId)), [dispatch, fundId]);

  // Decoding the wider listener's first snapshot would stall the transition.
  useEffect(() => {
    if (isAfterTransition) {
      dispatch(openFund(fundId));
    }
  }, [dispatch, fundId, isAfterTransition]);

  // Entries that precede the first visit are not marked as new.
  useEffect(() => {
    if (isFirstVisit) {
      dispatch(markFundSeen(fundId));
    }
  }, [dispatch, fundId, isFirstVisit]);

  const value = useMemo((): OpenFund | null => {
    if (!fund || userId === null) {
      return null;
    }
    const isArchived = fund.status === 'archived';
    return {
      fund,
      userId,
      role,
      isArchived,
      canManage: role === 'organizer' && !isArchived,
    };
  }, [fund, role, userId]);

  return value ? (
    <FundContext value={value}>{children}</FundContext>
  ) : (
    <FundUnavailable fundId={fundId} />
  );
}

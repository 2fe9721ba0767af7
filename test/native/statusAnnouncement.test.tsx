import type {ReactNode} from 'react';
import {AccessibilityInfo} from 'react-native';
import {configureStore} from '@reduxjs/toolkit';
import {act, render} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Provider} from 'react-redux';
import {FundContext, type OpenFund} from '@context/FundContext';
import {HEAD_FAULT, type Fault} from '@ledger/integrity/faults';
import {StatusAnnouncer} from '@navigation/FundTabs/partials/StatusAnnouncer';
import {setFundState} from '@store/funds/fundsSlice';
import {rootReducer} from '@store/rootReducer';
import {createI18n} from '@utils/i18n';
import {buildChain} from '../ledger/buildChain';

const chain = buildChain([]);
const openFund: OpenFund = {
  fund: chain.fund,
  userId: 'ana',
  role: 'organizer',
  isArchived: false,
  canManage: true,
};

function setFault(fault: Fault | null) {
  return setFundState({
    ...chain,
    verified: chain,
    people: {memberships: [], guests: []},
    verdict: {
      fault,
      alarm: null,
      checkedAt: 1,
      auditedAt: 1,
      witnessedHeads: [],
    },
  });
}

test('a change of integrity status is announced', () => {
  const store = configureStore({reducer: rootReducer});
  const i18n = createI18n('en');
  store.dispatch(setFault(null));
  render(<StatusAnnouncer />, {
    wrapper: ({children}: {children: ReactNode}) => (
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <FundContext value={openFund}>{children}</FundContext>
        </I18nextProvider>
      </Provider>
    ),
  });

  act(() => {
    store.dispatch(setFault(HEAD_FAULT));
  });

  expect(
    jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls,
  ).toEqual([['Roof repair: Verified'], ['Roof repair: Broken']]);
});

import type {NavigatorScreenParams} from '@react-navigation/native';
import type {MoneyType} from '@ledger/documents/entries';
import type {MainDrawerParams} from '../MainDrawer/types';

export type AccountRouteParams = {
  Main: NavigatorScreenParams<MainDrawerParams> | undefined;
  CreateFund: undefined;
  JoinFund: {code: string} | undefined;
  Profile: undefined;
};

export type FundRouteParams = {
  AddEntry: {
    fundId: string;
    type?: MoneyType;
    personId?: string;
    correctsSeq?: number;
  };
  EditTerms: {fundId: string};
  /** `clientId` selects among entries that share a seq in a Broken fund. */
  EntryDetail: {fundId: string; seq: number; clientId?: string};
  Export: {fundId: string};
  Import: {fundId: string};
  IntegrityReport: {fundId: string};
  Invite: {fundId: string};
  Person: {fundId: string; personId: string};
};

export type RootStackParams = AccountRouteParams &
  FundRouteParams & {
    SignIn: undefined;
    SignInCode: {email: string};
    ChooseName: undefined;
  };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}

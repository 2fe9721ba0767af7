import {createContext} from 'react';
import type {Fund} from '@ledger/documents/funds';
import type {Role} from '@ledger/documents/people';

export interface OpenFund {
  fund: Fund;
  userId: string;
  role: Role;
  isArchived: boolean;
  /** The user is an organizer and the fund is not archived. */
  canManage: boolean;
}

export const FundContext = createContext<OpenFund | null>(null);
FundContext.displayName = 'FundContext';

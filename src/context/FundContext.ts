import {createContext} from 'react';
import type {FundDetails} from '@ledger/documents/funds';
import type {Role} from '@ledger/documents/people';

export interface OpenFund {
  /** Has no head, so that a new entry does not redraw every consumer. */
  fund: FundDetails;
  userId: string;
  role: Role;
  isArchived: boolean;
  /** The user is an organizer and the fund is not archived. */
  canManage: boolean;
}

export const FundContext = createContext<OpenFund | null>(null);
FundContext.displayName = 'FundContext';

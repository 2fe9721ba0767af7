import type {ReactElement} from 'react';
import {FundScreen} from '../shared/FundScreen';

export function EntryDetail(): ReactElement {
  return <FundScreen title="EntryDetail">{null}</FundScreen>;
}

import type {ReactElement} from 'react';
import {FundScreen} from '../shared/FundScreen';

export function AddEntry(): ReactElement {
  return <FundScreen title="AddEntry">{null}</FundScreen>;
}

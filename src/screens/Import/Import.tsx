import type {ReactElement} from 'react';
import {FundScreen} from '../shared/FundScreen';

export function Import(): ReactElement {
  return <FundScreen title="Import">{null}</FundScreen>;
}

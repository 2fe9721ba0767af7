import type {ReactElement} from 'react';
import {FundScreen} from '../shared/FundScreen';

export function Trail(): ReactElement {
  return <FundScreen title="Trail">{null}</FundScreen>;
}

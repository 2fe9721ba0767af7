import type {ReactElement} from 'react';
import {FundScreen} from '../shared/FundScreen';

export function Members(): ReactElement {
  return <FundScreen title="Members">{null}</FundScreen>;
}

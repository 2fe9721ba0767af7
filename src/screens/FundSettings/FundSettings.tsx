import type {ReactElement} from 'react';
import {FundScreen} from '../shared/FundScreen';

export function FundSettings(): ReactElement {
  return <FundScreen title="FundSettings">{null}</FundScreen>;
}

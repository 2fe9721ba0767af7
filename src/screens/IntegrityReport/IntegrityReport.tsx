import type {ReactElement} from 'react';
import {FundScreen} from '../shared/FundScreen';

export function IntegrityReport(): ReactElement {
  return <FundScreen title="IntegrityReport">{null}</FundScreen>;
}

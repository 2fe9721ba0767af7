import type {ReactElement} from 'react';
import {FundScreen} from '../shared/FundScreen';

export function Dashboard(): ReactElement {
  return <FundScreen title="Dashboard">{null}</FundScreen>;
}

import type {ReactElement} from 'react';
import {FundScreen} from '../shared/FundScreen';

export function Invite(): ReactElement {
  return <FundScreen title="Invite">{null}</FundScreen>;
}

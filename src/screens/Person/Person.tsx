import type {ReactElement} from 'react';
import {FundScreen} from '../shared/FundScreen';

export function Person(): ReactElement {
  return <FundScreen title="Person">{null}</FundScreen>;
}

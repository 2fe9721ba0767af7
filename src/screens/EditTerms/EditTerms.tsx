import type {ReactElement} from 'react';
import {FundScreen} from '../shared/FundScreen';

export function EditTerms(): ReactElement {
  return <FundScreen title="EditTerms">{null}</FundScreen>;
}

import type {ReactElement} from 'react';
import {AppScreen} from '../shared/AppScreen';

export function CreateFund(): ReactElement {
  return <AppScreen title="CreateFund">{null}</AppScreen>;
}

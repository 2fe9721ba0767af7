import type {ReactElement} from 'react';
import {AppScreen} from '../shared/AppScreen';

export function JoinFund(): ReactElement {
  return <AppScreen title="JoinFund">{null}</AppScreen>;
}

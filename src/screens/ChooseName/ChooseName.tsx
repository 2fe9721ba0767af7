import type {ReactElement} from 'react';
import {AppScreen} from '../shared/AppScreen';

export function ChooseName(): ReactElement {
  return <AppScreen title="ChooseName">{null}</AppScreen>;
}

import type {ReactElement} from 'react';
import {FundScreen} from '../shared/FundScreen';

export function Export(): ReactElement {
  return <FundScreen title="Export">{null}</FundScreen>;
}

import type {ReactElement} from 'react';
import {AppScreen} from '../shared/AppScreen';

export function SignIn(): ReactElement {
  return <AppScreen title="SignIn">{null}</AppScreen>;
}

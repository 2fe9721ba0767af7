import type {ReactElement} from 'react';
import {AppScreen} from '../shared/AppScreen';

export function Profile(): ReactElement {
  return <AppScreen title="Profile">{null}</AppScreen>;
}

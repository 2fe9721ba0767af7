import type {ReactElement} from 'react';
import {ConfirmedActionRow} from '@screens/shared/ConfirmedActionRow';
import type {GuestActionProps} from '../types';
import {useSaveChange} from '../useSaveChange';

export function UnlinkRow({personId, name}: GuestActionProps): ReactElement {
  const saveChange = useSaveChange();
  return (
    <ConfirmedActionRow
      icon="linkSlash"
      textKey="person.unlink"
      name={name}
      onConfirm={() => saveChange({kind: 'unlink', personId})}
    />
  );
}

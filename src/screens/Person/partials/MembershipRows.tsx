import type {ReactElement} from 'react';
import {useFund} from '@hooks/useFund';
import {callServer} from '@store/callServer';
import {useAppDispatch} from '@store/hooks';
import {ConfirmedActionRow} from '@screens/shared/ConfirmedActionRow';

interface MembershipRowsProps {
  userId: string;
  name: string;
  canPromote: boolean;
}

export function MembershipRows({
  userId,
  name,
  canPromote,
}: MembershipRowsProps): ReactElement {
  const dispatch = useAppDispatch();
  const request = {fundId: useFund().fund.id, userId};
  return (
    <>
      {canPromote && (
        <ConfirmedActionRow
          icon="userShield"
          textKey="person.promote"
          name={name}
          requiresConnection
          onConfirm={() => dispatch(callServer('promoteMember', request))}
        />
      )}
      <ConfirmedActionRow
        icon="userMinus"
        textKey="person.remove"
        name={name}
        destructive
        requiresConnection
        onConfirm={() => dispatch(callServer('removeMember', request))}
      />
    </>
  );
}

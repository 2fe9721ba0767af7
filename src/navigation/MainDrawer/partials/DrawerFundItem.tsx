import {memo, type ReactElement} from 'react';
import {useOpenFund} from '@hooks/useOpenFund';
import type {Fund} from '@ledger/documents/funds';
import {DrawerItem} from './DrawerItem';

interface DrawerFundItemProps extends Pick<Fund, 'id' | 'name' | 'status'> {
  selected: boolean;
  closeDrawer: () => void;
}

// The drawer lists up to 100 funds, and renders on each navigation and each new entry.
export const DrawerFundItem = memo(function DrawerFundItemView({
  id,
  name,
  status,
  selected,
  closeDrawer,
}: DrawerFundItemProps): ReactElement {
  const openFund = useOpenFund();
  return (
    <DrawerItem
      icon={status === 'active' ? 'coins' : 'boxArchive'}
      label={name}
      selected={selected}
      onPress={() => {
        closeDrawer();
        openFund(id);
      }}
    />
  );
});

import {useFund} from '@hooks/useFund';
import type {SettingsDraft} from '@ledger/recording/drafts';
import {createUuid} from '@ledger/ids';
import {saveDrafts} from '@store/drafts/draftThunks';
import {useAppDispatch} from '@store/hooks';

/** Returns a function that queues a settings draft, so the change needs no connection. */
export function useSaveChange(): (
  change: SettingsDraft['change'],
) => Promise<void> {
  const dispatch = useAppDispatch();
  const {fund} = useFund();
  return change =>
    dispatch(
      saveDrafts(fund, [{type: 'settings', clientId: createUuid(), change}]),
    );
}

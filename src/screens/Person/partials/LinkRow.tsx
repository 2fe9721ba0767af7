import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@components/molecules/ListRow';
import {RowError} from '@components/molecules/RowError';
import {PickerSheet} from '@components/organisms/PickerSheet';
import {useAction} from '@hooks/useAction';
import {useConfirm} from '@hooks/useConfirm';
import {useFundSelector} from '@hooks/useFund';
import {usePersonName} from '@hooks/usePersonName';
import {listLinkTargets} from '@ledger/queries/roster';
import {selectRoster} from '@store/funds/rosterSelectors';
import {selectLinksWithPending} from '@store/funds/totalsSelectors';
import type {GuestActionProps} from '../types';
import {useSaveChange} from '../useSaveChange';

export function LinkRow({personId, name}: GuestActionProps): ReactElement {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const getPersonName = usePersonName();
  const saveChange = useSaveChange();
  const roster = useFundSelector(selectRoster);
  const links = useFundSelector(selectLinksWithPending);
  const {run, errorMessage} = useAction();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const options = useMemo(
    () =>
      listLinkTargets(roster, links, personId).map(({id, kind}) => ({
        value: id,
        label: getPersonName(id),
        description: t(`members.kinds.${kind}`),
      })),
    [roster, links, personId, getPersonName, t],
  );

  async function confirmLink(targetId: string): Promise<void> {
    const names = {name, targetName: getPersonName(targetId)};
    const isConfirmed = await confirm({
      title: t('person.link.question', names),
      message: t('person.link.message', names),
      confirmLabel: t('person.link.confirm'),
    });
    if (isConfirmed) {
      await run(() => saveChange({kind: 'link', personId, targetId}));
    }
  }

  return (
    <>
      <ListRow
        icon="link"
        title={t('person.link.title')}
        subtitle={t('person.link.hint')}
        onPress={() => setIsPickerOpen(true)}
      />
      <RowError message={errorMessage} />
      <PickerSheet
        visible={isPickerOpen}
        title={t('person.link.pickerTitle', {name})}
        options={options}
        searchable
        searchLabel={t('members.search')}
        onSelect={confirmLink}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

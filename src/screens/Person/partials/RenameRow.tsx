import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@components/molecules/ListRow';
import type {GuestActionProps} from '../types';
import {RenameDialog} from './RenameDialog';

export function RenameRow(props: GuestActionProps): ReactElement {
  const {t} = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="pen"
        title={t('person.rename.title')}
        subtitle={t('person.rename.hint')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <RenameDialog {...props} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}

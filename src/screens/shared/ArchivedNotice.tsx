import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@components/molecules/Banner';
import {useFund} from '@hooks/useFund';

export function ArchivedNotice(): ReactElement | null {
  const {t} = useTranslation();
  const {isArchived} = useFund();
  return isArchived ? (
    <Banner
      variant="info"
      icon="boxArchive"
      message={t('dashboard.archivedNotice')}
    />
  ) : null;
}

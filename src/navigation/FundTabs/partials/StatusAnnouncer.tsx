import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '@hooks/useAnnouncement';
import {useFund, useFundSelector} from '@hooks/useFund';
import {selectIntegrityStatus} from '@store/funds/integritySelectors';

/** Tells a screen reader the integrity status on opening the fund and on each change. */
export function StatusAnnouncer(): null {
  const {t} = useTranslation();
  const {fund} = useFund();
  const status = useFundSelector(selectIntegrityStatus);
  useAnnouncement(
    t('navigation.statusChanged', {
      name: fund.name,
      status: t(`common.integrityStatus.${status}`),
    }),
  );
  return null;
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@components/molecules/ListRow';
import {RowError} from '@components/molecules/RowError';
import {useAction} from '@hooks/useAction';
import {useFormatters} from '@hooks/useFormatters';
import {useFund} from '@hooks/useFund';
import {useServices} from '@hooks/useServices';
import {useToday} from '@hooks/useToday';
import type {PersonTotals} from '@ledger/queries/totals';
import {composePledgeReminder} from '../composePledgeReminder';

interface PledgeReminderRowProps {
  name: string;
  totals: PersonTotals;
}

export function PledgeReminderRow({
  name,
  totals,
}: PledgeReminderRowProps): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {sharing} = useServices();
  const {fund} = useFund();
  const today = useToday();
  const {run, errorMessage} = useAction('share');

  function shareReminder(): Promise<void> {
    return sharing.shareText(
      composePledgeReminder({name, totals, fund, today}, t, formatters),
    );
  }

  return (
    <>
      <ListRow
        icon="paperPlane"
        title={t('person.reminder.title')}
        subtitle={t('person.reminder.hint', {
          amount: formatters.formatMoney(totals.outstanding, fund.currency),
        })}
        onPress={() => run(shareReminder)}
      />
      <RowError message={errorMessage} />
    </>
  );
}

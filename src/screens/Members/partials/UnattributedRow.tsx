import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {IconTile} from '@components/atoms/IconTile';
import {useFocusedFundSelector} from '@hooks/useFocusedFundSelector';
import {selectUnattributedTotals} from '@store/funds/rosterSelectors';
import {TotalsRow} from './TotalsRow';

/** Makes the collected column add up to the fund's total. */
export function UnattributedRow(): ReactElement | null {
  const {t} = useTranslation();
  const {totals, totalsWithPending} = useFocusedFundSelector(
    selectUnattributedTotals,
  );
  if (totals.collected === 0 && totalsWithPending.collected === 0) {
    return null;
  }
  return (
    <Card padded={false}>
      <TotalsRow
        role="group"
        leading={<IconTile icon="coins" tone="muted" round />}
        title={t('members.nobody')}
        description={t('members.nobodyHint')}
        totals={totals}
        totalsWithPending={totalsWithPending}
        last
      />
    </Card>
  );
}

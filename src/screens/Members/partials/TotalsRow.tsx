import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Money} from '@components/atoms/Money';
import type {RowProps} from '@components/atoms/Row';
import {Text} from '@components/atoms/Text';
import {ListRow} from '@components/molecules/ListRow';
import {useFormatters} from '@hooks/useFormatters';
import {useFund} from '@hooks/useFund';
import {PERSON_TOTAL_NAMES, type TotalsPair} from '@ledger/queries/roster';
import type {PersonTotals} from '@ledger/queries/totals';
import {joinParts} from '@utils/joinParts';

interface TotalsRowProps
  extends TotalsPair, Pick<RowProps, 'first' | 'last' | 'onPress' | 'role'> {
  title: string;
  description: string;
  /** A line of its own below the description. */
  note?: string;
  leading: ReactNode;
}

export function TotalsRow({
  title,
  description,
  note,
  totals,
  totalsWithPending,
  ...rowProps
}: TotalsRowProps): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {currency} = useFund().fund;

  function describeTotal(
    source: PersonTotals,
    name: keyof PersonTotals,
  ): string {
    return t(`members.amounts.${name}`, {
      amount: formatMoney(source[name], currency),
    });
  }

  const pledged = totals.pledged !== 0 && describeTotal(totals, 'pledged');
  const collected = describeTotal(totals, 'collected');
  const outstanding =
    totals.outstanding !== 0 && describeTotal(totals, 'outstanding');
  const changedTotals = PERSON_TOTAL_NAMES.filter(
    name => totalsWithPending[name] !== totals[name],
  ).map(name => describeTotal(totalsWithPending, name));
  const pending =
    changedTotals.length > 0
      ? t('members.amountsWithPending', {amounts: joinParts(changedTotals)})
      : undefined;

  return (
    <ListRow
      {...rowProps}
      accessible
      aria-label={joinParts(
        [title, description, pledged, collected, outstanding, pending, note],
        ', ',
      )}
      title={title}
      subtitle={joinParts([description, note, pledged], '\n')}
      footnote={pending}
      trailing={
        <>
          <Money
            amountMinor={totals.collected}
            currency={currency}
            color={totals.collected === 0 ? 'text' : 'moneyIn'}
          />
          {outstanding ? (
            <Text variant="caption" color="moneyOut" align="right">
              {outstanding}
            </Text>
          ) : null}
        </>
      }
    />
  );
}

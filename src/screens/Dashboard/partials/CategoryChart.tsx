import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '@components/atoms/Icon';
import type {ColorName} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import type {CategoryTotal} from '@ledger/queries/categories';
import {sumAmounts} from '@ledger/queries/totals';
import {DonutWithLegend, type LabeledSlice} from './DonutWithLegend';
import {EmptyChart} from './EmptyChart';

interface CategoryChartProps {
  /** Largest first. */
  totals: readonly CategoryTotal[];
  currency: string;
}

const SLICE_COLORS: readonly ColorName[] = [
  'accent',
  'leaf',
  'chartBlue',
  'chartAmber',
  'chartTeal',
  'border',
];

export const CategoryChart = memo(function CategoryChartView({
  totals,
  currency,
}: CategoryChartProps): ReactElement {
  const {t} = useTranslation();
  const {formatMoney, formatPercent} = useFormatters();
  const spent = sumAmounts(totals);
  const [largest] = totals;
  if (!largest || spent === 0) {
    return (
      <EmptyChart icon="chartPie" message={t('dashboard.categories.empty')} />
    );
  }

  function getLabel(group: readonly CategoryTotal[]): string {
    return group.length > 1
      ? t('dashboard.categories.more', {count: group.length})
      : (group[0]?.category ?? t('dashboard.categories.uncategorized'));
  }

  const slices = SLICE_COLORS.slice(0, totals.length).map(
    (color, index): LabeledSlice => {
      // The last colour stands for all the remaining categories.
      const isLastColor = index === SLICE_COLORS.length - 1;
      const group = totals.slice(
        index,
        isLastColor ? totals.length : index + 1,
      );
      const amountMinor = sumAmounts(group);
      return {color, label: getLabel(group), value: amountMinor, amountMinor};
    },
  );

  return (
    <DonutWithLegend
      label={t('dashboard.categories.summary', {
        spent: formatMoney(spent, currency),
        category: getLabel([largest]),
        percent: formatPercent(largest.amountMinor / spent),
      })}
      slices={slices}
      currency={currency}>
      <Icon name="receipt" size={28} color="muted" />
    </DonutWithLegend>
  );
});

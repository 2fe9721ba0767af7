import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '@components/atoms/Text';
import {TargetChart} from '@components/molecules/TargetChart';
import {useFormatters} from '@hooks/useFormatters';
import type {CalendarDate} from '@ledger/calendar';
import {getCollectedHistory, type ChartData} from '@ledger/queries/chartData';
import {sumAmounts} from '@ledger/queries/totals';
import {EmptyChart} from './EmptyChart';

interface HistoryChartProps extends Pick<ChartData, 'collectedByDate'> {
  minEndDate: CalendarDate;
  targetMinor: number;
  currency: string;
}

export const HistoryChart = memo(function HistoryChartView({
  collectedByDate,
  minEndDate,
  targetMinor,
  currency,
}: HistoryChartProps): ReactElement {
  const {t} = useTranslation();
  const {formatMoney, formatCalendarDate} = useFormatters();
  const history = getCollectedHistory(collectedByDate, minEndDate);
  if (!history) {
    return (
      <EmptyChart icon="chartLine" message={t('dashboard.history.empty')} />
    );
  }
  const target = formatMoney(targetMinor, currency);
  const summary = t(
    history.firstDate === history.lastDate
      ? 'dashboard.history.singleDateSummary'
      : 'dashboard.history.summary',
    {
      collected: formatMoney(sumAmounts(collectedByDate), currency),
      target,
      firstDate: formatCalendarDate(history.firstDate),
      lastDate: formatCalendarDate(history.lastDate),
    },
  );
  return (
    <>
      <Text>{summary}</Text>
      <TargetChart
        label={t('dashboard.history.title')}
        values={history.samples}
        target={targetMinor}
        targetLabel={t('dashboard.history.target', {amount: target})}
        startLabel={formatCalendarDate(history.startDate)}
        endLabel={formatCalendarDate(history.endDate)}
      />
    </>
  );
});

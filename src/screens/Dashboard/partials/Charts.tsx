import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {SectionHeading} from '@components/atoms/SectionHeading';
import {LoadingState} from '@components/molecules/LoadingState';
import {useFund} from '@hooks/useFund';
import {useToday} from '@hooks/useToday';
import {useChartData} from '../useChartData';
import {CategoryChart} from './CategoryChart';
import {HistoryChart} from './HistoryChart';

export function Charts(): ReactElement {
  const {t} = useTranslation();
  const {currency, targetMinor, deadline} = useFund().fund;
  const today = useToday();
  const data = useChartData();
  if (!data) {
    return <LoadingState message={t('dashboard.loadingCharts')} />;
  }
  return (
    <>
      <SectionHeading title={t('dashboard.history.title')} />
      <Card>
        <HistoryChart
          collectedByDate={data.collectedByDate}
          minEndDate={today < deadline ? today : deadline}
          targetMinor={targetMinor}
          currency={currency}
        />
      </Card>
      <SectionHeading title={t('dashboard.categories.title')} />
      <Card>
        <CategoryChart totals={data.spendingByCategory} currency={currency} />
      </Card>
    </>
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@components/molecules/Banner';
import {useFund} from '@hooks/useFund';
import {ArchivedNotice} from '@screens/shared/ArchivedNotice';
import {FundScreen} from '@screens/shared/FundScreen';
import {AboutFund} from './partials/AboutFund';
import {AddButtons} from './partials/AddButtons';
import {Charts} from './partials/Charts';
import {ProgressCard} from './partials/ProgressCard';
import {StatusBadge} from './partials/StatusBadge';
import {TotalTiles} from './partials/TotalTiles';
import {useDashboard} from './useDashboard';

export function Dashboard(): ReactElement {
  const {t} = useTranslation();
  const {fund, isArchived} = useFund();
  const dashboard = useDashboard();
  const {isUnverified} = dashboard;
  return (
    <FundScreen
      leading="menu"
      title={fund.name}
      subtitle={dashboard.subtitle}
      trailing={<StatusBadge />}>
      <ArchivedNotice />
      {dashboard.failedDraftCount > 0 && (
        <Banner
          variant="error"
          message={t('dashboard.failedDrafts', {
            count: dashboard.failedDraftCount,
          })}
          actionLabel={t('dashboard.reviewFailedDrafts')}
          onPress={dashboard.openTrail}
        />
      )}
      <ProgressCard
        isPastDeadline={dashboard.isPastDeadline}
        isUnverified={isUnverified}
      />
      {!isArchived && <AddButtons />}
      <TotalTiles isUnverified={isUnverified} />
      <Charts />
      <AboutFund />
    </FundScreen>
  );
}

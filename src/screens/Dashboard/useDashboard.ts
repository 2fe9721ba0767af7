import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@hooks/useFormatters';
import {useFund, useFundSelector} from '@hooks/useFund';
import {useToday} from '@hooks/useToday';
import type {FundTabParams} from '@navigation/FundTabs/types';
import {selectFailedDraftCount} from '@store/drafts/draftSelectors';
import {selectChainStatus} from '@store/funds/integritySelectors';
import {describeDeadline} from '@utils/describeDeadline';

interface DashboardModel {
  subtitle: string;
  isUnverified: boolean;
  isPastDeadline: boolean;
  failedDraftCount: number;
  openTrail(): void;
}

export function useDashboard(): DashboardModel {
  const {t} = useTranslation();
  const tabNavigation = useNavigation<BottomTabNavigationProp<FundTabParams>>();
  const {formatCalendarDate} = useFormatters();
  const {fund, isArchived} = useFund();
  const today = useToday();
  const isUnverified = useFundSelector(selectChainStatus) === 'broken';
  const failedDraftCount = useFundSelector(selectFailedDraftCount);
  const isPastDeadline = !isArchived && fund.deadline < today;

  function getSubtitle(): string {
    if (isArchived) {
      return t('dashboard.archived');
    }
    return isPastDeadline
      ? t('dashboard.deadlineDate', {date: formatCalendarDate(fund.deadline)})
      : describeDeadline(fund.deadline, today, t);
  }

  return {
    subtitle: getSubtitle(),
    isUnverified,
    isPastDeadline,
    failedDraftCount,
    openTrail: () => tabNavigation.navigate('Trail'),
  };
}

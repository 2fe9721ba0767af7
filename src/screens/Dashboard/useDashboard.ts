import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@hooks/useFormatters';
import {useFund, useFundSelector} from '@hooks/useFund';
import {useToday} from '@hooks/useToday';
import type {IntegrityStatus} from '@ledger/integrity/replica';
import type {FundTabParams} from '@navigation/FundTabs/types';
import {selectFailedDraftCount} from '@store/drafts/draftSelectors';
import {selectIntegrityStatus} from '@store/funds/integritySelectors';
import {describeDeadline} from '@utils/describeDeadline';

interface DashboardModel {
  subtitle: string;
  status: IntegrityStatus;
  isPastDeadline: boolean;
  failedDraftCount: number;
  openIntegrityReport(): void;
  openTrail(): void;
}

export function useDashboard(): DashboardModel {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const tabNavigation = useNavigation<BottomTabNavigationProp<FundTabParams>>();
  const {formatCalendarDate} = useFormatters();
  const {fund, isArchived} = useFund();
  const today = useToday();
  const status = useFundSelector(selectIntegrityStatus);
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
    status,
    isPastDeadline,
    failedDraftCount,
    openIntegrityReport: () =>
      navigation.navigate('IntegrityReport', {fundId: fund.id}),
    openTrail: () => tabNavigation.navigate('Trail'),
  };
}

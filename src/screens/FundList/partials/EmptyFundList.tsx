import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/molecules/EmptyState';
import {selectIsOnline} from '@store/app/appSlice';
import {selectHasLoadedFundList} from '@store/funds/fundSelectors';
import {useAppSelector} from '@store/hooks';
import {ServerLoadingState} from '@screens/shared/ServerLoadingState';

export function EmptyFundList(): ReactElement {
  const {t} = useTranslation();
  const hasLoaded = useAppSelector(selectHasLoadedFundList);
  const isOnline = useAppSelector(selectIsOnline);
  if (hasLoaded) {
    return (
      <EmptyState
        icon="coins"
        title={t('fundList.emptyTitle')}
        message={t('fundList.emptyMessage')}
      />
    );
  }
  return isOnline ? (
    <ServerLoadingState message={t('fundList.loading')} />
  ) : (
    <EmptyState
      icon="wifi"
      title={t('fundList.offlineTitle')}
      message={t('fundList.offlineMessage')}
    />
  );
}

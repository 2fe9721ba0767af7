import type {ReactElement} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {LoadingState} from '@components/molecules/LoadingState';
import {
  selectSyncActivity,
  selectUnavailableReason,
} from '@store/funds/fundSelectors';
import {useAppSelector} from '@store/hooks';
import {AppScreen} from './AppScreen';

const ICON_BY_REASON = {
  removed: 'userMinus',
  missing: 'circleQuestion',
  waiting: 'wifi',
} as const;

export function FundUnavailable({fundId}: {fundId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const reason = useAppSelector(state =>
    selectUnavailableReason(state, fundId),
  );
  const {progress} = useAppSelector(state => selectSyncActivity(state, fundId));
  return (
    <AppScreen title={t('navigation.fundGate.title')}>
      {reason === 'loading' ? (
        <LoadingState
          message={t('navigation.fundGate.loading')}
          progress={progress}
        />
      ) : (
        <EmptyState
          icon={ICON_BY_REASON[reason]}
          title={t(`navigation.fundGate.${reason}Title`)}
          message={t(`navigation.fundGate.${reason}Message`)}>
          <Button
            label={t('navigation.backToFunds')}
            onPress={() =>
              navigation.navigate('Main', {screen: 'FundList'}, {pop: true})
            }
          />
        </EmptyState>
      )}
    </AppScreen>
  );
}

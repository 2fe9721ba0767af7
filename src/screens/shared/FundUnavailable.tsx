import type {ReactElement} from 'react';
import {useNavigation, useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {Banner} from '@components/molecules/Banner';
import {EmptyState} from '@components/molecules/EmptyState';
import {LoadingState} from '@components/molecules/LoadingState';
import type {FundRouteParams} from '@navigation/RootStack/types';
import {selectUnsentDrafts} from '@store/drafts/draftSelectors';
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

const FORM_ROUTES: readonly (keyof FundRouteParams)[] = [
  'AddEntry',
  'EditTerms',
  'Import',
];

export function FundUnavailable({fundId}: {fundId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const reason = useAppSelector(state =>
    selectUnavailableReason(state, fundId),
  );
  const {progress} = useAppSelector(state => selectSyncActivity(state, fundId));
  const unsentCount = useAppSelector(
    state =>
      selectUnsentDrafts(state).filter(queued => queued.fundId === fundId)
        .length,
  );
  const route = useRoute();
  const replacesForm = FORM_ROUTES.some(name => name === route.name);
  return (
    <AppScreen title={t('navigation.fundUnavailable.title')}>
      {reason === 'removed' && replacesForm && (
        <Banner
          variant="error"
          message={t('navigation.fundUnavailable.formClosed')}
        />
      )}
      {reason === 'removed' && unsentCount > 0 && (
        <Banner
          variant="info"
          message={t('navigation.fundUnavailable.unsent', {count: unsentCount})}
        />
      )}
      {reason === 'loading' ? (
        <LoadingState
          message={t('navigation.fundUnavailable.loading')}
          progress={progress}
        />
      ) : (
        <EmptyState
          icon={ICON_BY_REASON[reason]}
          title={t(`navigation.fundUnavailable.${reason}Title`)}
          message={t(`navigation.fundUnavailable.${reason}Message`)}>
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

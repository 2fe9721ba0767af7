import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {selectOrphanedDrafts} from '@store/drafts/draftSelectors';
import {
  selectDownloadingFundIds,
  selectFunds,
} from '@store/funds/fundSelectors';
import {useAppSelector} from '@store/hooks';
import {buildListItems, type FundListItem} from './buildListItems';

export function useFundList(): FundListItem[] {
  const {t} = useTranslation();
  const funds = useAppSelector(selectFunds);
  const downloadingFundIds = useAppSelector(
    selectDownloadingFundIds,
    shallowEqual,
  );
  const orphanedDrafts = useAppSelector(selectOrphanedDrafts, shallowEqual);
  return useMemo(
    () => buildListItems({funds, downloadingFundIds, orphanedDrafts}, t),
    [funds, downloadingFundIds, orphanedDrafts, t],
  );
}

import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Chip} from '@components/atoms/Chip';
import {selectFailedDraftCount} from '@store/drafts/draftSelectors';
import {selectNewEntryCount} from '@store/funds/fundSelectors';
import {useAppSelector} from '@store/hooks';
import {styles} from '../styles';

export function ActivityChips({fundId}: {fundId: string}): ReactElement | null {
  const {t} = useTranslation();
  const newEntryCount = useAppSelector(state =>
    selectNewEntryCount(state, fundId),
  );
  const failedDraftCount = useAppSelector(state =>
    selectFailedDraftCount(state, fundId),
  );
  if (newEntryCount === 0 && failedDraftCount === 0) {
    return null;
  }
  return (
    <View style={styles.chips}>
      {newEntryCount > 0 && (
        <Chip
          icon="bell"
          label={t('fundList.newEntries', {count: newEntryCount})}
        />
      )}
      {failedDraftCount > 0 && (
        <Chip
          icon="circleExclamation"
          tone="alarm"
          label={t('fundList.failedDrafts', {count: failedDraftCount})}
        />
      )}
    </View>
  );
}

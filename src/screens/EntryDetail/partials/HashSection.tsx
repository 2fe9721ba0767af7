import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {SectionHeading} from '@components/atoms/SectionHeading';
import {Text} from '@components/atoms/Text';
import {SPACING} from '@constants/theme';
import {useFund} from '@hooks/useFund';
import {checkEntryHashes} from '@ledger/queries/trail';
import type {EntryProps} from '../useEntryDetail';
import {HashRow} from './HashRow';

export function HashSection({entry, entries}: EntryProps): ReactElement {
  const {t} = useTranslation();
  const {currency} = useFund().fund;
  const {recomputedHash, isLinkValid, isContentValid} = checkEntryHashes(
    entry,
    entries,
    currency,
  );
  return (
    <>
      <SectionHeading title={t('entryDetail.hashes')} />
      <Card padded={false}>
        <HashRow
          label={t('entryDetail.fields.prevHash')}
          hash={entry.prevHash}
          result={isLinkValid ? 'match' : 'mismatch'}
        />
        <HashRow label={t('entryDetail.fields.hash')} hash={entry.hash} />
        <HashRow
          last
          label={t('entryDetail.recomputedHash')}
          hash={recomputedHash}
          result={isContentValid ? 'match' : 'mismatch'}
        />
      </Card>
      <Text variant="caption" color="muted" style={styles.explanation}>
        {t('entryDetail.hashExplanation')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  explanation: {paddingHorizontal: SPACING.xs},
});

import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Chip} from '@components/atoms/Chip';
import {Row} from '@components/atoms/Row';
import {Text} from '@components/atoms/Text';
import {SPACING} from '@constants/theme';
import {formatFingerprint} from '@ledger/integrity/hash';
import {joinParts} from '@utils/joinParts';

const APPEARANCE_BY_RESULT = {
  match: {icon: 'circleCheck', tone: 'moneyIn'},
  mismatch: {icon: 'circleXmark', tone: 'alarm'},
} as const;

interface HashRowProps {
  label: string;
  hash: string;
  result?: keyof typeof APPEARANCE_BY_RESULT;
  last?: boolean;
}

/** A screen reader gets the fingerprint instead of all 64 digits. */
export function HashRow({
  label,
  hash,
  result,
  last,
}: HashRowProps): ReactElement {
  const {t} = useTranslation();
  const chip = result && {
    ...APPEARANCE_BY_RESULT[result],
    label: t(`entryDetail.${result}`),
  };
  return (
    <Row
      accessible
      role="group"
      aria-label={joinParts(
        [label, chip?.label, formatFingerprint(hash)],
        ', ',
      )}
      last={last}
      style={styles.row}>
      <Text color="muted">{label}</Text>
      {chip && <Chip {...chip} />}
      <Text selectable variant="caption" style={styles.hash}>
        {hash}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  hash: {width: '100%', fontVariant: ['tabular-nums']},
});

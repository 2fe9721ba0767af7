import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {SectionHeading} from '@components/atoms/SectionHeading';
import {Text} from '@components/atoms/Text';
import {useFormatters} from '@hooks/useFormatters';
import type {GroupedRow} from '../groupRows';

export function GroupHeading({
  groupName,
  groupSize,
}: Pick<GroupedRow, 'groupName' | 'groupSize'>): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  return (
    <View style={styles.heading}>
      <SectionHeading
        inList
        title={t(`members.groups.${groupName}`, {
          count: groupSize,
          number: formatNumber(groupSize),
        })}
      />
      <Text
        aria-hidden
        variant="caption"
        color="muted"
        style={styles.columnLabel}>
        {t('members.totals.collected')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline'},
  columnLabel: {marginLeft: 'auto', paddingRight: 14},
});

import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {IconTile} from '@components/atoms/IconTile';
import {Row} from '@components/atoms/Row';
import {Text} from '@components/atoms/Text';
import {DetailRow} from '@components/molecules/DetailRow';
import {SPACING} from '@constants/theme';
import {useAnnouncement} from '@hooks/useAnnouncement';
import {useFormatters} from '@hooks/useFormatters';
import {useToday} from '@hooks/useToday';
import type {FundPreview} from '@ledger/api';
import {describeDeadline} from '@utils/describeDeadline';

export function PreviewCard({preview}: {preview: FundPreview}): ReactElement {
  const {t} = useTranslation();
  const {formatMoney, formatCalendarDate} = useFormatters();
  const today = useToday();
  const {name, targetMinor, currency, deadline, organizerName} = preview;
  useAnnouncement(name);
  return (
    <>
      <Card padded={false} style={styles.card}>
        <Row style={styles.header}>
          <IconTile icon="users" />
          <View style={styles.titles}>
            <Text role="heading" aria-level={2} variant="figure">
              {name}
            </Text>
            <Text color="muted">{describeDeadline(deadline, today, t)}</Text>
          </View>
        </Row>
        <DetailRow
          label={t('common.terms.targetMinor')}
          value={formatMoney(targetMinor, currency)}
        />
        <DetailRow
          label={t('common.terms.deadline')}
          value={formatCalendarDate(deadline)}
        />
        <DetailRow
          last
          label={t('members.kinds.organizer')}
          value={organizerName ?? t('navigation.formerMember')}
        />
      </Card>
      <Text color="muted" align="center">
        {t('join.notice')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: {marginVertical: SPACING.sm},
  header: {paddingVertical: SPACING.lg},
  titles: {flex: 1},
});

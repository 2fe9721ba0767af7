import type {ReactElement} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {Row} from '@components/atoms/Row';
import {SectionHeading} from '@components/atoms/SectionHeading';
import {Text} from '@components/atoms/Text';
import {DetailRow} from '@components/molecules/DetailRow';
import {ListRow} from '@components/molecules/ListRow';
import {useFormatters} from '@hooks/useFormatters';
import {useFund} from '@hooks/useFund';
import {useIsAfterTransition} from '@hooks/useIsAfterTransition';
import {styles} from '../styles';

/** Starts below the visible area, so it is drawn after the totals. */
export function AboutFund(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatCalendarDate} = useFormatters();
  const {fund, isArchived} = useFund();
  const isAfterTransition = useIsAfterTransition();
  if (!isAfterTransition) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('dashboard.about')} />
      <Card padded={false}>
        {fund.description !== '' && (
          <Row>
            <Text selectable style={styles.description}>
              {fund.description}
            </Text>
          </Row>
        )}
        <DetailRow
          label={t('common.terms.deadline')}
          value={formatCalendarDate(fund.deadline)}
        />
        {!isArchived && (
          <ListRow
            chevron
            icon="userPlus"
            title={t('settings.record.invite')}
            subtitle={t('settings.record.inviteHint')}
            onPress={() => navigation.navigate('Invite', {fundId: fund.id})}
          />
        )}
        <ListRow
          last
          chevron
          icon="fileExport"
          title={t('settings.record.export')}
          subtitle={t('settings.record.exportHint')}
          onPress={() => navigation.navigate('Export', {fundId: fund.id})}
        />
      </Card>
    </>
  );
}

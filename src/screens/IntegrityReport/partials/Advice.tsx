import type {ReactElement} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {SectionHeading} from '@components/atoms/SectionHeading';
import {Text} from '@components/atoms/Text';
import {ListRow} from '@components/molecules/ListRow';
import {useFund} from '@hooks/useFund';
import type {Report} from '../buildReport';
import {styles} from '../styles';

export function Advice({report}: {report: Report}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {fund} = useFund();
  const isBroken = report.status === 'broken';
  return (
    <>
      <SectionHeading
        title={t(isBroken ? 'integrity.nextSteps' : 'integrity.aboutVerified')}
      />
      {report.advice.map(paragraph => (
        <Text key={paragraph} color="muted" style={styles.paragraph}>
          {paragraph}
        </Text>
      ))}
      {isBroken && (
        <Card padded={false}>
          <ListRow
            chevron
            icon="fileExport"
            title={t('integrity.exportRecord')}
            last={!report.shouldOfferNewFund}
            onPress={() => navigation.navigate('Export', {fundId: fund.id})}
          />
          {report.shouldOfferNewFund && (
            <ListRow
              chevron
              last
              icon="plus"
              title={t('integrity.startNewFund')}
              onPress={() => navigation.navigate('CreateFund')}
            />
          )}
        </Card>
      )}
    </>
  );
}

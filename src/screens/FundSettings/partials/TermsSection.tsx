import type {ReactElement} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {SectionHeading} from '@components/atoms/SectionHeading';
import {ListRow} from '@components/molecules/ListRow';
import {useFormatters} from '@hooks/useFormatters';
import {useFund} from '@hooks/useFund';
import {useToday} from '@hooks/useToday';
import type {Terms} from '@ledger/documents/funds';
import {selectFundWithPending} from '@store/drafts/draftSelectors';
import {useAppSelector} from '@store/hooks';
import {describeDeadline} from '@utils/describeDeadline';
import {joinParts} from '@utils/joinParts';
import {TermRow} from './TermRow';

const FIELDS = ['name', 'description', 'targetMinor', 'deadline'] as const;

export function TermsSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatMoney, formatCalendarDate} = useFormatters();
  const {fund, canManage} = useFund();
  const today = useToday();
  const fundWithPending = useAppSelector(state =>
    selectFundWithPending(state, fund),
  );

  function describeTerms(
    terms: Terms,
  ): Record<(typeof FIELDS)[number], string> {
    return {
      name: terms.name,
      description: terms.description || t('settings.terms.noDescription'),
      targetMinor: formatMoney(terms.targetMinor, terms.currency),
      deadline: joinParts([
        formatCalendarDate(terms.deadline),
        fund.status === 'active' && describeDeadline(terms.deadline, today, t),
      ]),
    };
  }

  const texts = describeTerms(fund);
  const textsWithPending = describeTerms(fundWithPending);

  return (
    <>
      <SectionHeading title={t('settings.terms.heading')} />
      <Card padded={false}>
        {FIELDS.map(field => (
          <TermRow
            key={field}
            label={t(`common.terms.${field}`)}
            value={texts[field]}
            valueWithPending={textsWithPending[field]}
          />
        ))}
        {canManage && (
          <ListRow
            icon="pen"
            title={t('settings.terms.edit')}
            subtitle={t('settings.terms.editHint')}
            chevron
            onPress={() => navigation.navigate('EditTerms', {fundId: fund.id})}
          />
        )}
      </Card>
    </>
  );
}

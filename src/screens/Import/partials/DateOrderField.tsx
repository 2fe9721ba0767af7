import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {SectionHeading} from '@components/atoms/SectionHeading';
import {useFormatters} from '@hooks/useFormatters';
import type {DateQuestion} from '@ledger/sheets/readRows';
import {DATE_ORDERS, type DateOrder} from '@ledger/sheets/types';
import {ChoiceRow} from './ChoiceRow';

interface DateOrderFieldProps {
  question: DateQuestion;
  value: DateOrder | undefined;
  onChange: (order: DateOrder) => void;
}

export function DateOrderField({
  question,
  value,
  onChange,
}: DateOrderFieldProps): ReactElement {
  const {t} = useTranslation();
  const {formatCalendarDate} = useFormatters();
  const label = t('sheetImport.preview.dateOrder', {text: question.text});
  return (
    <>
      <SectionHeading title={label} />
      <Card padded={false} role="radiogroup" aria-label={label}>
        {DATE_ORDERS.map(order => (
          <ChoiceRow
            key={order}
            role="radio"
            checked={order === value}
            title={formatCalendarDate(question[order])}
            subtitle={t(`sheetImport.preview.dateOrders.${order}`)}
            onPress={() => onChange(order)}
          />
        ))}
      </Card>
    </>
  );
}

import type {ReactElement} from 'react';
import {Card} from '@components/atoms/Card';
import {DetailRow} from '@components/molecules/DetailRow';
import type {LabelledValue} from '@utils/entryFields';

interface DetailCardProps {
  rows: readonly LabelledValue[];
}

/** A screen reader reads each label together with its value. */
export function DetailCard({rows}: DetailCardProps): ReactElement {
  return (
    <Card padded={false}>
      {rows.map(({label, value}, index) => (
        <DetailRow
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          label={label}
          value={value}
          last={index === rows.length - 1}
        />
      ))}
    </Card>
  );
}

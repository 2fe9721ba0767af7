import type {ReactElement} from 'react';
import {Card} from '@components/atoms/Card';
import {DetailRow} from '@components/molecules/DetailRow';
import type {LabeledValue} from '@utils/entryFields';

interface DetailCardProps {
  rows: readonly LabeledValue[];
}

export function DetailCard({rows}: DetailCardProps): ReactElement {
  return (
    <Card padded={false}>
      {rows.map(({label, value}, index) => (
        <DetailRow
          key={label}
          label={label}
          value={value}
          last={index === rows.length - 1}
        />
      ))}
    </Card>
  );
}

import type {ReactElement} from 'react';
import {SectionHeading} from '@components/atoms/SectionHeading';
import {DetailCard} from '@components/organisms/DetailCard';
import type {DifferenceText} from '../describeDifference';
import {ComparisonCards} from './ComparisonCards';

export function DifferenceSection({
  difference,
}: {
  difference: DifferenceText;
}): ReactElement {
  return (
    <>
      <SectionHeading title={difference.heading} />
      {'fields' in difference ? (
        <DetailCard rows={difference.fields} />
      ) : (
        difference.comparisons.map(comparison => (
          <ComparisonCards key={comparison.label} {...comparison} />
        ))
      )}
    </>
  );
}

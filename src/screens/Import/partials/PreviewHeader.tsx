import type {ReactElement} from 'react';
import {View} from 'react-native';
import {SectionHeading} from '@components/atoms/SectionHeading';
import {Banner} from '@components/molecules/Banner';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {DetailCard} from '@components/organisms/DetailCard';
import {useEntryTextContext} from '@hooks/useEntryTextContext';
import {useStyles} from '@hooks/useStyles';
import {MONEY_TYPES} from '@ledger/documents/entries';
import type {ImportSummary} from '@ledger/sheets/planImport';
import {describeSheetProblem} from '@utils/describeSheetProblem';
import {themedStyles} from '../styles';
import type {ImportPlanState} from '../useImportPlan';
import {DateOrderField} from './DateOrderField';

interface PreviewHeaderProps {
  title: string;
  planState: ImportPlanState;
  totals: ImportSummary['totals'];
  overspendWarning: string | null;
}

export function PreviewHeader({
  title,
  planState,
  totals,
  overspendWarning,
}: PreviewHeaderProps): ReactElement {
  const {t, formatters, currency} = useEntryTextContext();
  const styles = useStyles(themedStyles);
  const {choices, changeChoices, plan, reading} = planState;
  const {problem, dateQuestion} = reading;
  const isNothingNew =
    problem === null && plan.alreadyImported.length === reading.rows.length;
  const totalRows = MONEY_TYPES.filter(type => totals[type].rowCount > 0).map(
    type => ({
      label: t(`sheetImport.preview.totals.${type}`, {
        count: totals[type].rowCount,
      }),
      value: formatters.formatMoney(totals[type].amountMinor, currency),
    }),
  );

  return (
    <View style={styles.header}>
      <SectionHeading title={title} />
      {totalRows.length > 0 && <DetailCard rows={totalRows} />}
      {overspendWarning !== null && (
        <Banner variant="warning" message={overspendWarning} />
      )}
      {isNothingNew && (
        <Banner
          variant="success"
          message={t('sheetImport.preview.nothingNew')}
        />
      )}
      {problem && (
        <Banner
          variant="warning"
          message={describeSheetProblem(problem, t, dateQuestion ?? {})}
        />
      )}
      {dateQuestion && (
        <DateOrderField
          question={dateQuestion}
          value={choices.dateOrder}
          onChange={dateOrder => changeChoices({dateOrder})}
        />
      )}
      <SectionHeading title={t('sheetImport.preview.defaultType')} />
      <SegmentedControl
        label={t('sheetImport.preview.defaultType')}
        options={MONEY_TYPES.map(type => ({
          value: type,
          label: t(`trail.types.${type}`),
        }))}
        value={choices.defaultType}
        onChange={defaultType => changeChoices({defaultType})}
      />
    </View>
  );
}

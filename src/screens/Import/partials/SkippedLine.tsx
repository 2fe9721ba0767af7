import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@components/molecules/ListRow';
import type {SkippedRow} from '@ledger/sheets/types';
import {describeSkipReason} from '@utils/describeSheetProblem';
import {joinParts} from '@utils/joinParts';

/** More than two lines can show. A source line can be 2 MB long. */
const MAX_TEXT_LENGTH = 300;

export const SkippedLine = memo(function SkippedLineView({
  line,
  text,
  reason,
  last,
}: SkippedRow & {last: boolean}): ReactElement {
  const {t} = useTranslation();
  return (
    <ListRow
      accessible
      last={last}
      title={text.slice(0, MAX_TEXT_LENGTH)}
      titleLineCount={2}
      subtitle={joinParts([
        t('sheetImport.preview.line', {line}),
        describeSkipReason(reason, t),
      ])}
    />
  );
});

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {FormNote} from '@components/atoms/FormNote';
import {SectionHeading} from '@components/atoms/SectionHeading';
import {ListRow} from '@components/molecules/ListRow';
import {RowError} from '@components/molecules/RowError';
import {TextField} from '@components/molecules/TextField';
import {useDiscardGuard} from '@hooks/useDiscardGuard';
import {FundScreen} from '@screens/shared/FundScreen';
import type {SheetSource} from '../types';
import {useSheetSource} from '../useSheetSource';

interface SourceStepProps {
  text: string;
  onChangeText: (text: string) => void;
  onParsed: (source: SheetSource) => void;
}

export function SourceStep({
  text,
  onChangeText,
  onParsed,
}: SourceStepProps): ReactElement {
  const {t} = useTranslation();
  const {pasteAction, fileAction, clearProblem} = useSheetSource(
    text,
    onParsed,
  );
  useDiscardGuard(text.trim() !== '');

  function changeText(newText: string): void {
    clearProblem();
    onChangeText(newText);
  }

  return (
    <FundScreen
      title={t('sheetImport.title')}
      subtitle={t('sheetImport.subtitles.source')}
      footer={
        <Button
          label={t('sheetImport.source.preview')}
          busy={pasteAction.isBusy}
          onPress={pasteAction.start}
        />
      }>
      <SectionHeading title={t('sheetImport.source.pasteHeading')} />
      <TextField
        multiline
        tall
        label={t('sheetImport.source.list')}
        placeholder={t('sheetImport.source.listPlaceholder')}
        hint={t('sheetImport.source.listHint')}
        error={pasteAction.errorMessage}
        value={text}
        onChangeText={changeText}
        autoComplete="off"
        autoCorrect={false}
      />
      <SectionHeading title={t('sheetImport.source.fileHeading')} />
      <Card padded={false}>
        <ListRow
          last
          chevron
          icon="fileCsv"
          title={t('sheetImport.source.chooseFile')}
          subtitle={t(
            fileAction.isBusy
              ? 'sheetImport.preview.reading'
              : 'sheetImport.source.chooseFileHint',
          )}
          aria-busy={fileAction.isBusy}
          onPress={fileAction.start}
        />
        <RowError message={fileAction.errorMessage} />
      </Card>
      <FormNote text={t('sheetImport.source.notice')} />
    </FundScreen>
  );
}

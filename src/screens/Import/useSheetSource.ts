import {useState} from 'react';
import {Keyboard} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useAction} from '@hooks/useAction';
import {useServices} from '@hooks/useServices';
import {LIMITS} from '@ledger/limits';
import {parseSheet, type SheetResult} from '@ledger/sheets/parseSheet';
import type {SheetContext} from '@ledger/sheets/types';
import type {PickedFile} from '@services/filePicker/FilePicker';
import {describeSheetProblem} from '@utils/describeSheetProblem';
import {waitForPaint} from '@utils/timeSlicing';
import type {SheetSource} from './types';
import {useSheetContext} from './useSheetContext';

type SourceKind = 'text' | 'file';

interface SourceAction {
  start: () => Promise<void>;
  isBusy: boolean;
  errorMessage: string | undefined;
}

async function parseFile(
  file: PickedFile,
  context: SheetContext,
): Promise<SheetResult> {
  if ((file.sizeBytes ?? 0) > LIMITS.sheetBytes) {
    return {ok: false, problem: 'tooLarge'};
  }
  const text = await file.readText().catch(() => null);
  return text === null
    ? {ok: false, problem: 'undecodable'}
    : parseSheet(text, context);
}

export function useSheetSource(
  text: string,
  onParsed: (source: SheetSource) => void,
): {
  pasteAction: SourceAction;
  fileAction: SourceAction;
  clearProblem: () => void;
} {
  const {t} = useTranslation();
  const {filePicker} = useServices();
  const context = useSheetContext();
  const {run, isBusy, errorMessage} = useAction();
  const [lastKind, setLastKind] = useState<SourceKind>();
  const [problemMessage, setProblemMessage] = useState<string>();

  function clearProblem(): void {
    setProblemMessage(undefined);
  }

  function handleResult(result: SheetResult, fileName: string | null): void {
    if (result.ok) {
      onParsed({sheet: result.sheet, fileName});
    } else {
      setProblemMessage(describeSheetProblem(result.problem, t, result));
    }
  }

  async function parsePastedText(): Promise<void> {
    await waitForPaint();
    handleResult(parseSheet(text, context), null);
  }

  async function pickAndParseFile(): Promise<void> {
    const file = await filePicker.pickSheet();
    if (file) {
      handleResult(await parseFile(file, context), file.name);
    }
  }

  function createAction(
    kind: SourceKind,
    parse: () => Promise<void>,
  ): SourceAction {
    return {
      start: () =>
        run(() => {
          Keyboard.dismiss();
          setLastKind(kind);
          clearProblem();
          return parse();
        }),
      isBusy: kind === lastKind && isBusy,
      errorMessage:
        kind === lastKind ? (problemMessage ?? errorMessage) : undefined,
    };
  }

  return {
    pasteAction: createAction('text', parsePastedText),
    fileAction: createAction('file', pickAndParseFile),
    clearProblem,
  };
}

import {useState} from 'react';
import {valibotResolver} from '@hookform/resolvers/valibot';
import {useForm, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {useAction} from '@hooks/useAction';
import {useDiscardGuard} from '@hooks/useDiscardGuard';
import {useFund} from '@hooks/useFund';
import {useToast} from '@hooks/useToast';
import {memoSchema} from '@ledger/fields';
import {createUuid} from '@ledger/ids';
import {saveDrafts} from '@store/drafts/draftThunks';
import {useAppDispatch} from '@store/hooks';
import type {ReversalState} from './useEntryDetail';

const reversalFormSchema = v.object({memo: memoSchema});

type FormInput = v.InferInput<typeof reversalFormSchema>;
type FormOutput = v.InferOutput<typeof reversalFormSchema>;

interface ReversalForm {
  control: Control<FormInput, unknown, FormOutput>;
  canSave: boolean;
  isSaving: boolean;
  errorMessage: string | undefined;
  submitForm: () => void;
}

export function useReversalForm(
  reversesSeq: number,
  reversalState: ReversalState,
  onSaved: () => void,
): ReversalForm {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {fund, canManage, isArchived} = useFund();
  const {run, isBusy, errorMessage} = useAction();
  const [clientId, setClientId] = useState(createUuid);
  const {control, handleSubmit, formState, reset} = useForm({
    resolver: valibotResolver(reversalFormSchema),
    defaultValues: {memo: ''},
  });
  useDiscardGuard(formState.isDirty);

  async function saveReversal({memo}: FormOutput): Promise<void> {
    await dispatch(
      saveDrafts(fund, [{type: 'reversal', clientId, reversesSeq, memo}]),
    );
    showToast(t('entryDetail.reversalSaved'));
    reset();
    setClientId(createUuid());
    onSaved();
  }

  function describeRefusal(): string | undefined {
    if (!canManage) {
      return t(`entryForm.refusal.${isArchived ? 'archived' : 'role'}`);
    }
    return reversalState === 'reversed'
      ? t('entryForm.refusal.already-reversed')
      : undefined;
  }

  return {
    control,
    canSave: canManage && reversalState === 'none',
    isSaving: isBusy,
    errorMessage: describeRefusal() ?? errorMessage,
    submitForm: handleSubmit(values => run(() => saveReversal(values))),
  };
}

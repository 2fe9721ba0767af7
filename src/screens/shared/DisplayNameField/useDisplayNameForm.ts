import {Keyboard} from 'react-native';
import {valibotResolver} from '@hookform/resolvers/valibot';
import {useForm, type Control} from 'react-hook-form';
import {useAction, type Action} from '@hooks/useAction';
import {displayNameFormSchema} from '@ledger/forms/displayNameForm';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {updateDisplayName} from '@store/session/accountThunks';
import {selectProfile} from '@store/session/sessionSlice';

export interface DisplayNameForm {
  control: Control<{displayName: string}>;
  isDirty: boolean;
  request: Action;
  saveName(): void;
}

export function useDisplayNameForm(onSaved?: () => void): DisplayNameForm {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const request = useAction();
  const {control, formState, handleSubmit, reset} = useForm({
    resolver: valibotResolver(displayNameFormSchema),
    defaultValues: {displayName: profile?.displayName ?? ''},
  });

  const saveName = handleSubmit(
    ({displayName}) =>
      request.run(async () => {
        await dispatch(updateDisplayName(displayName));
        reset({displayName});
        Keyboard.dismiss();
        onSaved?.();
      }),
    request.clearError,
  );

  return {control, isDirty: formState.isDirty, request, saveName};
}

import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useAction, type Action} from '@hooks/useAction';
import {useDiscardGuard} from '@hooks/useDiscardGuard';
import {useFormatters} from '@hooks/useFormatters';
import {useFund} from '@hooks/useFund';
import {useToast} from '@hooks/useToast';
import {createUuid} from '@ledger/ids';
import {diffTerms, toTermsInput} from '@ledger/forms/termsForm';
import {selectFundWithPending} from '@store/drafts/draftSelectors';
import {saveDrafts} from '@store/drafts/draftThunks';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {useTermsForm, type TermsControl} from '@screens/shared/TermsFields';

interface EditTermsState {
  control: TermsControl;
  saveAction: Action;
  submitForm(): void;
}

export function useEditTerms(): EditTermsState {
  const {t} = useTranslation();
  const {locale} = useFormatters();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const saveAction = useAction();
  const {fund} = useFund();
  const fundWithPending = useAppSelector(state =>
    selectFundWithPending(state, fund),
  );
  const [clientId] = useState(createUuid);
  // Fixed on mount, so that saving never reverts another organizer's concurrent change.
  const [initialTerms] = useState(fundWithPending);
  const {control, formState, handleSubmit} = useTermsForm(
    toTermsInput(initialTerms, locale),
  );
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(terms =>
    saveAction.run(async () => {
      const change = diffTerms(initialTerms, terms);
      if (change) {
        await dispatch(
          saveDrafts(fund, [{clientId, type: 'settings', change}]),
        );
        showToast(t('createFund.edit.saved'));
      }
      allowLeaving();
      navigation.goBack();
    }),
  );

  return {control, saveAction, submitForm};
}

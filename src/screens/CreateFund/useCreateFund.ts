import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useAction, type Action} from '@hooks/useAction';
import {useDiscardGuard} from '@hooks/useDiscardGuard';
import {useOpenFund} from '@hooks/useOpenFund';
import {usePreferredCurrencies} from '@hooks/usePreferredCurrencies';
import {createUuid} from '@ledger/ids';
import {createFund} from '@store/funds/fundThunks';
import {useAppDispatch} from '@store/hooks';
import {useTermsForm, type TermsControl} from '@screens/shared/TermsFields';
import {useConfirmSecondFund} from './useConfirmSecondFund';

interface CreateFundState {
  control: TermsControl;
  request: Action;
  submitForm(): void;
}

export function useCreateFund(): CreateFundState {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openFund = useOpenFund();
  const request = useAction();
  // One nonce per form makes a retry idempotent.
  const [nonce] = useState(createUuid);
  const confirmCreation = useConfirmSecondFund(nonce);
  const [currency = ''] = usePreferredCurrencies();
  const {control, formState, handleSubmit} = useTermsForm({
    name: '',
    description: '',
    target: '',
    currency,
    deadline: '',
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(terms =>
    request.run(async () => {
      if (!(await confirmCreation(terms))) {
        return;
      }
      const fundId = await dispatch(createFund({...terms, nonce}));
      // The user may have left while the request was running.
      if (navigation.isFocused()) {
        allowLeaving();
        // The fund goes below Invite, so that going back lands in it.
        openFund(fundId);
        navigation.navigate('Invite', {fundId});
      }
    }),
  );

  return {control, request, submitForm};
}

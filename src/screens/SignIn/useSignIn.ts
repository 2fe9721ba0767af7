import {useEffect} from 'react';
import {Keyboard} from 'react-native';
import {valibotResolver} from '@hookform/resolvers/valibot';
import {useNavigation} from '@react-navigation/native';
import {useForm, useWatch, type Control} from 'react-hook-form';
import * as v from 'valibot';
import {useAction, type Action} from '@hooks/useAction';
import {useRequestSignInCode} from '@hooks/useRequestSignInCode';
import {emailSchema} from '@ledger/fields';

const formSchema = v.object({email: emailSchema});

interface SignInState {
  control: Control<{email: string}>;
  request: Action;
  sendCode(): void;
  canUseExistingCode: boolean;
  enterExistingCode(): void;
}

export function useSignIn(): SignInState {
  const navigation = useNavigation();
  const requestSignInCode = useRequestSignInCode();
  const request = useAction();
  const {control, handleSubmit} = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: {email: ''},
  });

  const {clearError, errorReason} = request;
  const typedEmail = useWatch({control, name: 'email'});
  useEffect(clearError, [clearError, typedEmail]);

  const sendCode = handleSubmit(({email}) =>
    request.run(async () => {
      // The next screen avoids only a keyboard that opens after it mounts.
      Keyboard.dismiss();
      await requestSignInCode(email);
      navigation.navigate('SignInCode', {email});
    }),
  );

  return {
    control,
    request,
    sendCode,
    // After a rate limit or a lost reply, a valid code may be in the inbox.
    canUseExistingCode:
      errorReason === 'resource-exhausted' || errorReason === 'unreachable',
    enterExistingCode: handleSubmit(({email}) =>
      navigation.navigate('SignInCode', {email}),
    ),
  };
}

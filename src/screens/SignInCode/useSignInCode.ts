import {useTranslation} from 'react-i18next';
import {useAction} from '@hooks/useAction';
import {useCodeForm} from '@hooks/useCodeForm';
import {useRequestSignInCode} from '@hooks/useRequestSignInCode';
import {useToast} from '@hooks/useToast';
import {RESEND_DELAY_SECONDS} from '@ledger/api';
import {CODE_LENGTH} from '@ledger/fields';
import {useAppDispatch} from '@store/hooks';
import {signIn} from '@store/session/accountThunks';
import {useCountdown} from './useCountdown';

interface SignInCodeState {
  code: string;
  errorMessage: string | undefined;
  isSigningIn: boolean;
  isResending: boolean;
  secondsUntilResend: number;
  /** Submits as soon as the code is complete. */
  changeCode(code: string): void;
  submitCode(): void;
  resendCode(): void;
}

export function useSignInCode(email: string): SignInCodeState {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const requestSignInCode = useRequestSignInCode();
  const form = useCodeForm();
  const confirmation = useAction();
  const resend = useAction();
  const {remainingSeconds, restartCountdown} =
    useCountdown(RESEND_DELAY_SECONDS);

  function clearRequestErrors(): void {
    confirmation.clearError();
    resend.clearError();
  }

  const submitCode = form.handleSubmit(({code}) => {
    clearRequestErrors();
    return confirmation.run(() => dispatch(signIn({email, code})));
  });

  function changeCode(code: string): void {
    if (code === form.code) {
      return;
    }
    clearRequestErrors();
    form.setCode(code);
    if (code.length === CODE_LENGTH) {
      void submitCode();
    }
  }

  function resendCode(): Promise<void> {
    clearRequestErrors();
    return resend.run(async () => {
      await requestSignInCode(email);
      form.setCode('');
      restartCountdown();
      showToast(t('signIn.code.resent'));
    });
  }

  return {
    code: form.code,
    errorMessage:
      confirmation.errorMessage ?? resend.errorMessage ?? form.errorMessage,
    isSigningIn: confirmation.isBusy,
    isResending: resend.isBusy,
    secondsUntilResend: remainingSeconds,
    changeCode,
    submitCode,
    resendCode,
  };
}

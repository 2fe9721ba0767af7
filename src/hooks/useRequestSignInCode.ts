import {callServer} from '@store/callServer';
import {useAppDispatch} from '@store/hooks';
import {useFormatters} from './useFormatters';

/** Returns a function that mails a sign-in code in the app's language. */
export function useRequestSignInCode(): (email: string) => Promise<null> {
  const dispatch = useAppDispatch();
  const {language} = useFormatters();
  return email => dispatch(callServer('requestSignInCode', {email, language}));
}

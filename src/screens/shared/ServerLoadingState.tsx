import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LoadingState} from '@components/molecules/LoadingState';

const SLOW_RESPONSE_MS = 10_000;

/** For data from a listener, which retries silently while the server is unreachable. */
export function ServerLoadingState({message}: {message: string}): ReactElement {
  const {t} = useTranslation();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_RESPONSE_MS);
    return () => clearTimeout(timer);
  }, []);

  return <LoadingState message={isSlow ? t('errors.slowServer') : message} />;
}

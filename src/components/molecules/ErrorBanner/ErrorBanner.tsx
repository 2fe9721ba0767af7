import type {ReactElement} from 'react';
import {Banner} from '@components/molecules/Banner';

export function ErrorBanner({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  return message ? <Banner variant="error" message={message} /> : null;
}

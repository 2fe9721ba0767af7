import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@components/molecules/Banner';
import {ErrorBanner} from '@components/molecules/ErrorBanner';
import type {Action} from '@hooks/useAction';

export function JoinError({request}: {request: Action}): ReactElement | null {
  const {t} = useTranslation();
  const {errorReason, errorMessage} = request;
  switch (errorReason) {
    case 'not-found':
    case 'already-member':
    case 'archived':
      return (
        <Banner
          variant="error"
          title={t(`join.refusals.${errorReason}.title`)}
          message={t(`join.refusals.${errorReason}.message`)}
        />
      );
    default:
      return <ErrorBanner message={errorMessage} />;
  }
}

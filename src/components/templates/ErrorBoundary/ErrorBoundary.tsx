import {Component, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {ScreenTemplate} from '../ScreenTemplate';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

function ErrorFallback({onReset}: {onReset: () => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <ScreenTemplate>
      <EmptyState
        icon="circleExclamation"
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}>
        <Button label={t('navigation.backToFunds')} onPress={onReset} />
      </EmptyState>
    </ScreenTemplate>
  );
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <ErrorFallback onReset={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}

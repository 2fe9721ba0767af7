import {useEffect, useState, type ReactElement} from 'react';
import {Provider as StoreProvider} from 'react-redux';
import {ErrorBoundary} from '@components/templates/ErrorBoundary';
import {UiProvider} from '@components/templates/UiProvider';
import {ServicesContext} from '@context/ServicesContext';
import {useLocale} from '@hooks/useLocale';
import {useServices} from '@hooks/useServices';
import {RootStack} from '@navigation/RootStack';
import {startApp} from '@store/app/startApp';
import {createAppStore} from '@store/createAppStore';
import type {Services} from '@store/Services';

function AppContent(): ReactElement {
  const {crashReporter} = useServices();
  return (
    <UiProvider {...useLocale()}>
      <ErrorBoundary
        onError={error =>
          crashReporter.captureError(error, {operation: 'render'})
        }>
        <RootStack />
      </ErrorBoundary>
    </UiProvider>
  );
}

export function App({services}: {services: Services}): ReactElement {
  const [store] = useState(() => createAppStore(services));
  useEffect(() => store.dispatch(startApp()), [store]);
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <AppContent />
      </StoreProvider>
    </ServicesContext>
  );
}

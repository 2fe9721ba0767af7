import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {I18nextProvider} from 'react-i18next';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type {Language} from '@constants/languages';
import {FormattersContext} from '@context/FormattersContext';
import {OverlayContext} from '@context/OverlayContext';
import {createFormatters} from '@utils/formatters';
import {createI18n} from '@utils/i18n';
import {OverlayRegistry} from '@utils/OverlayRegistry';
import {ConfirmProvider} from './ConfirmProvider';
import {ReducedMotionProvider} from './ReducedMotionProvider';
import {ThemeProvider} from './ThemeProvider';
import {ToastProvider} from './ToastProvider';

interface UiProviderProps {
  language: Language;
  deviceLocale: string;
  children: ReactNode;
}

/** Everything that the components and their hooks need above them. */
export function UiProvider({
  language,
  deviceLocale,
  children,
}: UiProviderProps): ReactElement {
  const [overlays] = useState(() => new OverlayRegistry());
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatters = useMemo(
    () => createFormatters({language, deviceLocale}),
    [language, deviceLocale],
  );
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <FormattersContext value={formatters}>
            <ReducedMotionProvider>
              <ThemeProvider>
                <ToastProvider>
                  <OverlayContext value={overlays}>
                    <ConfirmProvider>{children}</ConfirmProvider>
                  </OverlayContext>
                </ToastProvider>
              </ThemeProvider>
            </ReducedMotionProvider>
          </FormattersContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

import 'react-native-gesture-handler/jestSetup';
import {act, render} from '@testing-library/react-native';
import {UiProvider} from '@components/templates/UiProvider';

// React Native loads components on first use, so a cold run transforms them in a test.
jest.setTimeout(120_000);

/** Resolves once `UiProvider` has read the device's accessibility settings. */
export async function renderWithUi(element) {
  render(
    <UiProvider language="en" deviceLocale="en-US">
      {element}
    </UiProvider>,
  );
  await act(async () => {});
}

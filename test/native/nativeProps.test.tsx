// Props that react-native-web accepts in forms that the native components do not.
import 'react-native-gesture-handler/jestSetup';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Snackbar} from 'react-native-paper';
import {Button} from '@components/atoms/Button';
import {CodeField} from '@components/molecules/CodeField';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {UiProvider} from '@components/templates/UiProvider';
import {useToast} from '@hooks/useToast';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

function renderWithProvider(element) {
  render(
    <UiProvider language="en" deviceLocale="en-US">
      {element}
    </UiProvider>,
  );
}

function SaveButton() {
  const showToast = useToast();
  return <Button label="Save" onPress={() => showToast('Saved')} />;
}

beforeAll(() => jest.useFakeTimers());

test('a switch has a native accessibility label', () => {
  renderWithProvider(
    <SwitchRow label="On the day" value onChange={jest.fn()} />,
  );

  expect(screen.getByRole('switch')).toHaveProp(
    'accessibilityLabel',
    'On the day',
  );
});

test('a code field keeps the caret, which the paste menu needs', () => {
  renderWithProvider(
    <CodeField label="Code" value="" onChangeText={jest.fn()} />,
  );

  expect(screen.getByLabelText('Code')).not.toHaveProp('caretHidden');
});

test('a toast is inside a view that takes no touches', () => {
  renderWithProvider(<SaveButton />);

  fireEvent.press(screen.getByRole('button', {name: 'Save'}));

  expect(screen.UNSAFE_getByType(Snackbar).parent).toHaveStyle({
    pointerEvents: 'none',
  });
});

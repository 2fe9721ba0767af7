// Props that react-native-web accepts in forms that the native components do not.
import {fireEvent, screen} from '@testing-library/react-native';
import {Snackbar} from 'react-native-paper';
import {CodeField} from '@components/molecules/CodeField';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {renderWithUi} from './support/renderWithUi';
import {ToastButton} from './support/ToastButton';

beforeAll(() => jest.useFakeTimers());

test('a switch has a native accessibility label', async () => {
  await renderWithUi(
    <SwitchRow label="On the day" value onChange={jest.fn()} />,
  );

  expect(screen.getByRole('switch')).toHaveProp(
    'accessibilityLabel',
    'On the day',
  );
});

test('a code field keeps the caret, which the paste menu needs', async () => {
  await renderWithUi(
    <CodeField label="Code" value="" onChangeText={jest.fn()} />,
  );

  expect(screen.getByLabelText('Code')).not.toHaveProp('caretHidden');
});

test('a toast is inside a view that takes no touches', async () => {
  await renderWithUi(<ToastButton />);

  fireEvent.press(screen.getByRole('button', {name: 'Save'}));

  expect(screen.UNSAFE_getByType(Snackbar).parent).toHaveStyle({
    pointerEvents: 'none',
  });
});

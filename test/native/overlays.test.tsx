import {useState} from 'react';
import {BackHandler, Modal, Platform, Text} from 'react-native';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {BottomSheet} from '@components/organisms/BottomSheet';
import {FundContext} from '@context/FundContext';
import {useNavigationIntent} from '@navigation/MainDrawer/useNavigationIntent';
import {RenameRow} from '@screens/Person/partials/RenameRow';
import {setNavigationIntent} from '@store/app/appSlice';
import {pressButton} from './support/pressButton';
import {renderScreens} from './support/renderWithStore';

const INVITE_LINK = {kind: 'join', code: '042913'};

let backListeners = [];
let store;

function ScreenWithIntents({children}) {
  useNavigationIntent();
  return <FundContext value={{fund: {id: 'roof'}}}>{children}</FundContext>;
}

async function renderScreen(content) {
  store = await renderScreens({
    Main: () => <ScreenWithIntents>{content}</ScreenWithIntents>,
    JoinFund: ({route}) => <Text>Joining {route.params.code}</Text>,
  });
}

function receiveIntent(intent) {
  return act(async () => store.dispatch(setNavigationIntent(intent)));
}

/** Android calls the newest listener first, until one returns true. */
function pressAndroidBack() {
  return act(async () => backListeners.some(listener => listener()));
}

beforeAll(() => {
  jest.useFakeTimers();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      backListeners = [listener, ...backListeners];
      return {
        remove() {
          backListeners = backListeners.filter(other => other !== listener);
        },
      };
    });
});

describe('an open sheet', () => {
  function CurrencySheet() {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <BottomSheet
        visible={isOpen}
        title="Currency"
        onClose={() => setIsOpen(false)}>
        <Text>Euro</Text>
      </BottomSheet>
    );
  }

  function emitModalEvent(handlerName) {
    return act(async () => screen.UNSAFE_getByType(Modal).props[handlerName]());
  }

  beforeEach(async () => {
    await renderScreen(<CurrencySheet />);
    await emitModalEvent('onShow');
  });

  test('closes on Android back', async () => {
    await emitModalEvent('onRequestClose');

    expect(screen.queryByText('Euro')).toBeNull();
  });

  test('closes when a link arrives', async () => {
    await receiveIntent(INVITE_LINK);

    expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
  });

  test('delays the link while it is closing', async () => {
    await receiveIntent(INVITE_LINK);

    expect(screen.queryByText('Joining 042913')).toBeNull();
  });

  test('is followed by the latest link once it has closed', async () => {
    await receiveIntent({kind: 'join', code: '111111'});
    await receiveIntent(INVITE_LINK);

    await emitModalEvent('onDismiss');

    expect(screen.getByText('Joining 042913')).toBeOnTheScreen();
  });

  test('on Android, which emits no dismissal, is followed by the link after its fade', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await receiveIntent(INVITE_LINK);
    platform.restore();

    await act(() => jest.runOnlyPendingTimersAsync());

    expect(screen.getByText('Joining 042913')).toBeOnTheScreen();
  });
});

describe('the rename dialog', () => {
  function editName() {
    fireEvent.changeText(screen.getByLabelText('Name'), 'Carmen Ruiz');
  }

  beforeEach(async () => {
    await renderScreen(<RenameRow personId="guest" name="Carmen" />);
    await pressButton(/^Rename/);
  });

  test('closes on Android back if the name is unchanged', async () => {
    await pressAndroidBack();

    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('closes on Android back once the user discards an edit', async () => {
    editName();

    await pressAndroidBack();
    await pressButton('Discard');

    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('keeps an edit when Android back cancels the question', async () => {
    editName();

    await pressAndroidBack();
    await pressAndroidBack();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Carmen Ruiz');
  });

  test('delays a link while the user keeps editing', async () => {
    editName();

    await receiveIntent(INVITE_LINK);
    await pressButton('Keep editing');

    expect(store.getState().app.navigationIntent).toEqual(INVITE_LINK);
  });

  test('is followed by a delayed link when it closes', async () => {
    editName();
    await receiveIntent(INVITE_LINK);
    await pressButton('Keep editing');

    await pressButton('Cancel');

    expect(screen.getByText('Joining 042913')).toBeOnTheScreen();
  });
});

import {name as appName} from '../../app.json';
import {RELEASE_VARIABLES} from './support/releaseVariables';
import {startNativeRuntime} from './support/startNativeRuntime';

const {RNCConfigModule} = startNativeRuntime('ios');
RNCConfigModule.getConfig.mockReturnValue({config: RELEASE_VARIABLES});
require('react-native-gesture-handler/jestSetup');
const {render} = require('@testing-library/react-native');
const {AppRegistry} = require('react-native');
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');

// React Native loads components on first use, so a cold run transforms them here.
const RENDER_TIMEOUT_MS = 60_000;
const TEST_TIMEOUT_MS = 2 * RENDER_TIMEOUT_MS;

test(
  'the release entry reaches Sign-in with its real services',
  async () => {
    const [, getRootComponent] = registerComponent.mock.calls.find(
      ([name]) => name === appName,
    );
    const RootComponent = getRootComponent();

    const {findByLabelText, getByText} = render(<RootComponent />);

    expect(
      await findByLabelText('E-mail address', {}, {timeout: RENDER_TIMEOUT_MS}),
    ).toBeOnTheScreen();
    expect(getByText('Privacy policy')).toBeOnTheScreen();
  },
  TEST_TIMEOUT_MS,
);

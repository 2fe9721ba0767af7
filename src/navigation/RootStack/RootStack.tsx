import type {ReactElement} from 'react';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {LoadingState} from '@components/molecules/LoadingState';
import {ScreenTemplate} from '@components/templates/ScreenTemplate';
import {useHasReducedMotion} from '@hooks/useHasReducedMotion';
import {useNavigationTheme} from '@hooks/useNavigationTheme';
import {ChooseName} from '@screens/ChooseName';
import {FundProvider} from '@screens/shared/FundProvider';
import {SignIn} from '@screens/SignIn';
import {SignInCode} from '@screens/SignInCode';
import {useAppSelector} from '@store/hooks';
import {selectProfile, selectSessionStatus} from '@store/session/sessionSlice';
import {ACCOUNT_ROUTES, FUND_ROUTES} from './routes';
import type {RootStackParams} from './types';

const Stack = createNativeStackNavigator<RootStackParams>();

function renderFundLayout({
  route,
  children,
}: {
  route: {params: {fundId: string}};
  children: ReactElement;
}): ReactElement {
  return <FundProvider fundId={route.params.fundId}>{children}</FundProvider>;
}

function renderScreens(
  isSignedIn: boolean,
  hasDisplayName: boolean,
): ReactElement {
  if (!isSignedIn) {
    return (
      <>
        <Stack.Screen name="SignIn" component={SignIn} />
        <Stack.Screen name="SignInCode" component={SignInCode} />
      </>
    );
  }
  if (!hasDisplayName) {
    return <Stack.Screen name="ChooseName" component={ChooseName} />;
  }
  return (
    <>
      {ACCOUNT_ROUTES.map(route => (
        <Stack.Screen key={route.name} {...route} />
      ))}
      {FUND_ROUTES.map(route => (
        <Stack.Screen key={route.name} {...route} layout={renderFundLayout} />
      ))}
    </>
  );
}

export function RootStack(): ReactElement {
  const theme = useNavigationTheme();
  const animation = useHasReducedMotion() ? 'none' : 'default';
  const status = useAppSelector(selectSessionStatus);
  const hasDisplayName = useAppSelector(state =>
    Boolean(selectProfile(state)?.displayName),
  );

  if (status === 'loading') {
    return (
      <ScreenTemplate>
        <LoadingState />
      </ScreenTemplate>
    );
  }
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{headerShown: false, animation}}>
        {renderScreens(status === 'signedIn', hasDisplayName)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import {useCallback} from 'react';
import {useNavigation} from '@react-navigation/native';

/** Returns a function that closes any stacked screens and shows a fund. */
export function useOpenFund(): (fundId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    fundId =>
      navigation.navigate(
        'Main',
        {screen: 'Fund', params: {fundId}},
        {pop: true},
      ),
    [navigation],
  );
}

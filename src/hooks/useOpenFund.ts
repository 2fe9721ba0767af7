import {useCallback} from 'react';
import {useNavigation} from '@react-navigation/native';
import type {FundTabParams} from '@navigation/FundTabs/types';

/** Returns a function that closes any stacked screens and shows a fund. */
export function useOpenFund(): (
  fundId: string,
  tab?: keyof FundTabParams,
) => void {
  const navigation = useNavigation();
  return useCallback(
    (fundId, tab = 'Dashboard') =>
      navigation.navigate(
        'Main',
        {screen: 'Fund', params: {fundId, screen: tab}},
        {pop: true},
      ),
    [navigation],
  );
}

import {useCallback} from 'react';
import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {RootStackParams} from '@navigation/RootStack/types';
import {useFund} from './useFund';

type EntryReference = Omit<RootStackParams['EntryDetail'], 'fundId'>;

/** Returns a function that pushes the detail screen of an entry of the fund on screen. */
export function useOpenEntry(): (entry: EntryReference) => void {
  const navigation =
    useNavigation<NativeStackNavigationProp<RootStackParams>>();
  const fundId = useFund().fund.id;
  return useCallback(
    ({seq, clientId}) =>
      navigation.push('EntryDetail', {fundId, seq, clientId}),
    [navigation, fundId],
  );
}

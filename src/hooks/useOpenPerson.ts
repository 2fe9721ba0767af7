import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {RootStackParams} from '@navigation/RootStack/types';
import {useFund} from './useFund';

/** Returns a function that pushes the page of a person in the fund on screen. */
export function useOpenPerson(): (personId: string) => void {
  const navigation =
    useNavigation<NativeStackNavigationProp<RootStackParams>>();
  const {fund} = useFund();
  return personId => navigation.push('Person', {fundId: fund.id, personId});
}

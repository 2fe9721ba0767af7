import {useRoute} from '@react-navigation/native';
import type {RootStackParams} from '@navigation/RootStack/types';

export function useRouteParams<
  Name extends keyof RootStackParams,
>(): RootStackParams[Name] {
  return useRoute().params as RootStackParams[Name];
}

import {useEffect} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useOpenFund} from '@hooks/useOpenFund';
import {selectNavigationIntent, setNavigationIntent} from '@store/app/appSlice';
import {useAppDispatch, useAppSelector} from '@store/hooks';

/** Follows an invite link or a notification press once. Mount it among the signed-in routes. */
export function useNavigationIntent(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openFund = useOpenFund();
  const intent = useAppSelector(selectNavigationIntent);

  useEffect(() => {
    if (intent === null) {
      return;
    }
    dispatch(setNavigationIntent(null));
    if (intent.kind === 'join') {
      navigation.navigate('JoinFund', {code: intent.code});
    } else {
      openFund(intent.fundId);
    }
  }, [dispatch, intent, navigation, openFund]);
}

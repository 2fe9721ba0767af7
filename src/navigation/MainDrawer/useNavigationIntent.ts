import {useEffect, useEffectEvent} from 'react';
import {Keyboard} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {OverlayContext} from '@context/OverlayContext';
import {useOpenFund} from '@hooks/useOpenFund';
import {useRequiredContext} from '@hooks/useRequiredContext';
import {
  selectNavigationIntent,
  setNavigationIntent,
  type NavigationIntent,
} from '@store/app/appSlice';
import {useAppDispatch, useAppSelector} from '@store/hooks';

/** Follows an invite link or a notification press once. Mount it among the signed-in routes. */
export function useNavigationIntent(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openFund = useOpenFund();
  const overlays = useRequiredContext(OverlayContext);
  const intent = useAppSelector(selectNavigationIntent);

  const followIntent = useEffectEvent((target: NavigationIntent) => {
    dispatch(setNavigationIntent(null));
    Keyboard.dismiss();
    if (target.kind === 'join') {
      navigation.navigate('JoinFund', {code: target.code});
    } else {
      openFund(target.fundId);
    }
  });

  useEffect(() => {
    if (intent === null) {
      return undefined;
    }
    let isLatestIntent = true;
    // On iOS a screen presents its sheet, so it must outlast the sheet's dismissal.
    void overlays.closeAll().then(() => {
      if (isLatestIntent) {
        followIntent(intent);
      }
    });
    return () => {
      isLatestIntent = false;
    };
  }, [intent, overlays]);
}

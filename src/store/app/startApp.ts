import {parseInviteLink} from '@utils/inviteLink';
import type {Unsubscribe} from '@utils/unsubscribe';
import {startReminders} from '../reminders/startReminders';
import type {AppThunk} from '../types';
import {enterForeground, setNavigationIntent, setOnline} from './appSlice';

/** Connects the store to the session and to device events. Returns the function that stops it. */
export function startApp(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, {services, sessions}) => {
    const subscriptions = [
      sessions.start(),
      dispatch(startReminders()),
      services.connectivity.subscribe(isOnline => {
        dispatch(setOnline(isOnline));
        if (isOnline) {
          sessions.current?.resume();
        }
      }),
      services.lifecycle.onForeground(() => {
        dispatch(enterForeground());
        sessions.current?.resume();
      }),
      services.links.onOpen(url => {
        const code = parseInviteLink(url);
        if (code !== null) {
          dispatch(setNavigationIntent({kind: 'join', code}));
        }
      }),
      services.notifications.onPress(fundId =>
        dispatch(setNavigationIntent({kind: 'openFund', fundId})),
      ),
      services.push?.onMessage(({fundId}) =>
        sessions.current?.funds.getSync(fundId)?.requestRead(),
      ),
    ];
    services.push
      ?.register()
      .catch(error =>
        services.crashReporter.captureError(error, {operation: 'sync'}),
      );

    return () => subscriptions.forEach(unsubscribe => unsubscribe?.());
  };
}

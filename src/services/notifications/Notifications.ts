import type {Unsubscribe} from '@utils/unsubscribe';

export interface LocalNotification {
  id: string;
  fundId: string;
  title: string;
  body: string;
  /** Translated name of the Android channel, shown in the system settings. */
  channelName: string;
  /** Epoch milliseconds; must be in the future. */
  timestamp: number;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** Replaces a scheduled notification with the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(ids: string[]): Promise<void>;
  /** Also reports the press that launched the app. */
  onPress(listener: (fundId: string) => void): Unsubscribe;
}

import {Linking} from 'react-native';
import type {PrivacyPolicy} from './PrivacyPolicy';

export function createPrivacyPolicy(url: string): PrivacyPolicy {
  return {url, openInBrowser: () => Linking.openURL(url)};
}

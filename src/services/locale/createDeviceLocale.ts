import {getCurrencies, getLocales} from 'react-native-localize';
import type {DeviceLocale} from './DeviceLocale';

export function createDeviceLocale(): DeviceLocale {
  return {
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    getCurrencies,
  };
}

import {startNativeRuntime} from './support/startNativeRuntime';

test('getLanguageTags returns the current preferences in order', () => {
  const {RNLocalize} = startNativeRuntime('ios');
  const {createDeviceLocale} = require('@services/locale/createDeviceLocale');
  const locale = createDeviceLocale();

  RNLocalize.getLocales.mockReturnValue([
    {languageTag: 'es-MX'},
    {languageTag: 'en-US'},
  ]);

  expect(locale.getLanguageTags()).toEqual(['es-MX', 'en-US']);
});

test('getCurrencies returns the currencies of the device regions', () => {
  const {RNLocalize} = startNativeRuntime('android');
  const {createDeviceLocale} = require('@services/locale/createDeviceLocale');

  RNLocalize.getCurrencies.mockReturnValue(['MXN', 'USD']);

  expect(createDeviceLocale().getCurrencies()).toEqual(['MXN', 'USD']);
});

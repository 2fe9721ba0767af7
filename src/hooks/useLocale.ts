import type {Language} from '@constants/languages';
import {
  selectForegroundCount,
  selectLanguagePreference,
} from '@store/app/appSlice';
import {useAppSelector} from '@store/hooks';
import {resolveLanguage} from '@utils/i18n';
import {useServices} from './useServices';

export function useLocale(): {language: Language; deviceLocale: string} {
  const {locale} = useServices();
  const preference = useAppSelector(selectLanguagePreference);
  // The device's languages can change while the app is in the background.
  useAppSelector(selectForegroundCount);
  const languageTags = locale.getLanguageTags();
  const language = resolveLanguage(preference, languageTags);
  return {language, deviceLocale: languageTags[0] ?? language};
}

// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import 'intl-pluralrules';
import {createInstance, type i18n as I18n} from 'i18next';
import {
  DEFAULT_LANGUAGE,
  LANGUAGES,
  TRANSLATIONS,
  type Language,
} from '@constants/languages';
import {getLanguageSubtag} from './languageTags';

function isLanguage(subtag: string): subtag is Language {
  return LANGUAGES.some(language => language === subtag);
}

export function resolveLanguage(
  preference: Language | 'device',
  deviceTags: string[],
): Language {
  if (preference !== 'device') {
    return preference;
  }
  return deviceTags.map(getLanguageSubtag).find(isLanguage) ?? DEFAULT_LANGUAGE;
}

/** Returns an instance that is ready synchronously, since all text is bundled. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: {
      en: {translation: TRANSLATIONS.en},
      es: {translation: TRANSLATIONS.es},
    },
    initAsync: false,
    // Text components render no markup; code that builds HTML escapes it itself.
    interpolation: {escapeValue: false},
  });
  return i18n;
}

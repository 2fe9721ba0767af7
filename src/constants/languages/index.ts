import {en} from './en';
import {es} from './es';
import type {Translation} from './Translation';

export const LANGUAGES = ['en', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each language's name in that language, for the language picker. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
};

export const TRANSLATIONS: Record<Language, Translation<typeof en>> = {en, es};

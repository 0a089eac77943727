// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { LANGUAGES, type Language, languageSchema } from '@boxling/contract';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from '@/locales/en';
import * as ja from '@/locales/ja';
import * as zhHans from '@/locales/zh-Hans';

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common';
        resources: typeof en;
    }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
    resources: { en, 'zh-Hans': zhHans, ja },
    lng: 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
    return languageSchema.parse(i18n.language);
}

/** Returns the first supported language among ISO 639 `languageCodes`, or English. */
export function selectLanguage(languageCodes: (string | null)[]): Language {
    for (const languageCode of languageCodes) {
        const language = LANGUAGES.find((tag) => tag.split('-')[0] === languageCode);
        if (language) return language;
    }
    return 'en';
}

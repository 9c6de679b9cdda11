import type { Language } from "@gigtally/core";
import { createInstance, type i18n as I18n, type TFunction } from "i18next";
import en from "./locales/en.json";
import ja from "./locales/ja.json";
import zhHans from "./locales/zh-Hans.json";
import zhHant from "./locales/zh-Hant.json";

declare module "i18next" {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

export const TRANSLATIONS: Record<Language, typeof en> = { en, ja, "zh-Hans": zhHans, "zh-Hant": zhHant };

export const LANGUAGE_NAMES: Record<Language, string> = {
    en: "English",
    ja: "日本語",
    "zh-Hans": "简体中文",
    "zh-Hant": "繁體中文",
};

const instances = new Map<Language, I18n>();

/** Returns an instance that is fixed to language, so that the language setting is the only state. */
export const getI18n = (language: Language): I18n => {
    const instance = instances.get(language) ?? createInstance();
    if (!instance.isInitialized) {
        void instance.init({
            lng: language,
            resources: { [language]: { translation: TRANSLATIONS[language] } },
            initAsync: false,
            // React Native renders plain text, and the PDF renderer escapes its own input.
            interpolation: { escapeValue: false },
        });
        instances.set(language, instance);
    }
    return instance;
};

export const getTranslator = (language: Language): TFunction => getI18n(language).t;

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';

import { type Locale, LOCALES } from './catalog';

const STORAGE_KEY = 'locale';

const useLocaleStore = create<{ locale: Locale }>(() => ({ locale: 'en' }));

function parseLocale(languageCode: string | null): Locale | undefined {
  return LOCALES.find((locale) => locale === languageCode);
}

export function getLocale(): Locale {
  return useLocaleStore.getState().locale;
}

export function useLocale(): Locale {
  return useLocaleStore((state) => state.locale);
}

/** Switches the interface language at once and stores the choice. */
export async function setLocale(locale: Locale): Promise<void> {
  useLocaleStore.setState({ locale });
  await AsyncStorage.setItem(STORAGE_KEY, locale);
}

/** Returns the language that the user picked on this device, if any. */
export async function readChosenLocale(): Promise<Locale | undefined> {
  return parseLocale(await AsyncStorage.getItem(STORAGE_KEY));
}

/** Applies the stored choice, else the device's language, else English. */
export async function restoreLocale(): Promise<void> {
  const locale = (await readChosenLocale()) ?? parseLocale(getLocales()[0].languageCode) ?? 'en';
  useLocaleStore.setState({ locale });
}

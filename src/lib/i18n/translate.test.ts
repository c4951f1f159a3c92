import { getLocales } from 'expo-localization';

import { getLocale, restoreLocale, setLocale, translate, translateError } from '.';

function setDeviceLanguage(languageCode: string) {
  jest.mocked(getLocales).mockReturnValue([{ languageCode }] as never);
}

afterEach(() => setDeviceLanguage('en'));

test.each([
  [1, '1 учень'],
  [3, '3 учні'],
  [11, '11 учнів'],
  [21, '21 учень'],
])('uses the Ukrainian plural form for %i', async (count, expected) => {
  await setLocale('uk');

  expect(translate('common.studentCount', { count })).toBe(expected);
});

test('keeps replacement patterns in a value as text', () => {
  expect(translate('schedule.guestWaiting', { name: "$& $' A" })).toBe("$& $' A is waiting");
});

test('gives an unknown error the generic message', () => {
  expect(translateError({ code: 'from_a_newer_server' })).toBe('Something went wrong. Try again.');
});

test.each([
  ['uk', 'uk'],
  ['pl', 'en'],
])('starts a device set to %s in %s', async (languageCode, expected) => {
  setDeviceLanguage(languageCode);

  await restoreLocale();

  expect(getLocale()).toBe(expected);
});

test('prefers the chosen language to that of the device', async () => {
  setDeviceLanguage('ru');
  await setLocale('uk');

  await restoreLocale();

  expect(getLocale()).toBe('uk');
});

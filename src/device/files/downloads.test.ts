import { createFileAdapters } from '.';

jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-sharing', () => ({}));
jest.mock('./pickers', () => ({}));

// The real path handling, over a file system in which every file exists.
jest.mock('expo-file-system', () => {
  const actual = jest.requireActual('expo-file-system');
  return {
    ...actual,
    File: class extends actual.File {
      exists = true;
    },
  };
});

/** The characters that java.net.URI accepts in a path. */
const VALID_FILE_URI = /^file:\/\/(?:[\w\-.!~*'()/:@&=+$,;]|%[0-9A-F]{2})+$/;

test.each(['Завдання [1].pdf', 'x^2 | 50% #3?.docx', 'a%20b.txt'])(
  'the download %s has a URI that Android accepts and that ends with its name',
  (name) => {
    const uri = createFileAdapters().findDownload({ id: 'file-id', name, mime: 'text/plain' });

    expect(uri).toMatch(VALID_FILE_URI);
    expect(decodeURIComponent(uri!)).toBe(`file:///mock/cache/downloads/file-id/${name}`);
  },
);

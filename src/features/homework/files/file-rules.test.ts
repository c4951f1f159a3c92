import { applyFileLimits, formatFileSize, namePhotos } from './file-rules';

const TWENTY_MEGABYTES = 20 * 1024 * 1024;

function buildFile(name: string, sizeBytes = 100) {
  return { uri: `file:///${name}`, name, sizeBytes, mime: 'application/pdf' };
}

describe('applyFileLimits', () => {
  it('accepts a file of exactly 20 MB', () => {
    expect(applyFileLimits([buildFile('a', TWENTY_MEGABYTES)], 0).refusals).toEqual([]);
  });

  it('refuses a file of 20 MB and one byte', () => {
    expect(applyFileLimits([buildFile('a', TWENTY_MEGABYTES + 1)], 0)).toEqual({
      accepted: [],
      refusals: [{ name: 'a', reason: 'tooLarge' }],
    });
  });

  it('counts attached files towards the limit of five', () => {
    const actual = applyFileLimits([buildFile('fifth'), buildFile('sixth')], 4);

    expect(actual.refusals).toEqual([{ name: 'sixth', reason: 'limit' }]);
  });

  it('does not count a refused file towards the limit', () => {
    const actual = applyFileLimits([buildFile('empty', 0), buildFile('fifth')], 4);

    expect(actual.accepted).toEqual([buildFile('fifth')]);
  });
});

it('numbers photos without repeating a name in use', () => {
  const actual = namePhotos([buildFile('IMG_1.jpg'), buildFile('IMG_2.jpg')], ['Photo 2.jpg']);

  expect(actual.map(({ name }) => name)).toEqual(['Photo 1.jpg', 'Photo 3.jpg']);
});

it.each([
  [1, '1 KB'],
  [245_760, '240 KB'],
  [2_202_010, '2.1 MB'],
  [TWENTY_MEGABYTES, '20 MB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

import { translate } from '@/lib/i18n';

import { groupIntoSections } from './sections';
import { buildRecording } from './testing/fixtures';

it('groups by weeks that start on Monday, and then by month', () => {
  const now = new Date(2020, 0, 15);
  const dates = [
    [0, 13],
    [0, 12],
    [0, 6],
    [0, 5],
    [-1, 31],
    [-1, 1],
  ];
  const recordings = dates.map(([month, day]) =>
    buildRecording({ createdAt: new Date(2020, month, day, 9).toISOString() }),
  );

  const sections = groupIntoSections(recordings, now.getTime(), translate);

  expect(sections.map(({ key, data }) => [key, data.length])).toEqual([
    ['This week', 1],
    ['Last week', 2],
    ['January 2020', 1],
    ['December 2019', 2],
  ]);
});

import moment from 'moment';

import type { Schema } from '@/lib/api';
import type { Translate } from '@/lib/i18n';
import { formatMonth } from '@/lib/time';

export interface RecordingSection {
  key: string;
  data: Schema<'Recording'>[];
}

function getSectionTitle(createdAt: string, nowMs: number, t: Translate): string {
  const weekStart = moment(nowMs).startOf('isoWeek');
  if (weekStart.isSameOrBefore(createdAt)) return t('recordings.thisWeek');
  if (weekStart.subtract(1, 'week').isSameOrBefore(createdAt)) return t('recordings.lastWeek');
  return formatMonth(createdAt);
}

/** Groups `recordings`, newest first, by week and then by month. A section's key is its title. */
export function groupIntoSections(
  recordings: Schema<'Recording'>[],
  nowMs: number,
  t: Translate,
): RecordingSection[] {
  const sections: RecordingSection[] = [];
  for (const recording of recordings) {
    const key = getSectionTitle(recording.createdAt, nowMs, t);
    const section = sections.at(-1);
    if (section?.key === key) section.data.push(recording);
    else sections.push({ key, data: [recording] });
  }
  return sections;
}

import type { Schema } from '@/lib/api';

export function buildUser(overrides: Partial<Schema<'User'>> = {}): Schema<'User'> {
  return {
    id: 'user-1',
    email: 'sofia@school.example',
    displayName: 'Sofia Kravets',
    role: 'student',
    locale: 'en',
    remindersEnabled: true,
    ...overrides,
  };
}

/** Returns the ISO timestamp `minuteCount` minutes from the device's current time. */
export function getTimestampIn(minuteCount: number): string {
  return new Date(Date.now() + minuteCount * 60_000).toISOString();
}

export function buildLesson(overrides: Partial<Schema<'Lesson'>> = {}): Schema<'Lesson'> {
  const id = overrides.id ?? 'lesson-1';
  return {
    id,
    roomId: id,
    title: 'Geometry: triangles',
    teacher: { id: 'teacher-1', displayName: 'Olena Marchenko' },
    classId: 'class-1',
    className: '7-A',
    startsAt: getTimestampIn(5),
    endsAt: getTimestampIn(50),
    status: 'scheduled',
    recordingEnabled: false,
    studentCount: 17,
    waitingCount: 0,
    participantCount: 0,
    ...overrides,
  };
}

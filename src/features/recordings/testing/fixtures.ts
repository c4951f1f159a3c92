import type { Schema } from '@/lib/api';

export function buildRecording(overrides: Partial<Schema<'Recording'>> = {}): Schema<'Recording'> {
  return {
    id: 'recording-1',
    lessonId: 'lesson-1',
    title: 'Geometry: angles',
    className: '7-A',
    teacher: { id: 'teacher-1', displayName: 'Olena Marchenko' },
    status: 'ready',
    createdAt: new Date().toISOString(),
    durationSec: 600,
    positionSec: 0,
    thumbnailUrl: 'https://school.example/thumbnail.jpg',
    ...overrides,
  };
}

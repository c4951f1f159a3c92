import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { LinkCard } from '@/components/link-card';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useSession } from '@/lib/session';

import { formatDeadline } from './format';
import { useHomeworkList } from './queries';

/** More would push the screen's button off a small phone; the Homework tab lists them all. */
const MAX_LINK_COUNT = 2;

/** Links an ended lesson to its homework, or lets its teacher assign some. */
export function LessonHomeworkLink({ lessonId }: { lessonId: string }): ReactNode {
  const t = useTranslation();
  const isTeacher = useSession((state) => state.user?.role === 'teacher');
  const { data: items } = useHomeworkList(lessonId);

  if (isTeacher && items?.length === 0) return <AssignLink lessonId={lessonId} />;
  return items
    ?.slice(0, MAX_LINK_COUNT)
    .map(({ id, title, dueAt }) => (
      <LinkCard
        key={id}
        icon="create"
        title={title}
        caption={`${t('homework.title')} · ${formatDeadline(dueAt)}`}
        href={`/homework/${id}`}
      />
    ));
}

function AssignLink({ lessonId }: { lessonId: string }): ReactNode {
  const t = useTranslation();
  const { data: lesson } = useQuery({
    queryKey: ['homework-lesson', lessonId],
    queryFn: ({ signal }) => api.get('/lessons/{id}', { path: { id: lessonId }, signal }),
  });
  if (!lesson) return null;
  return (
    <LinkCard
      icon="add"
      title={t('homework.assignForLesson')}
      caption={lesson.className}
      href={{ pathname: '/homework/new', params: { lessonId, classId: lesson.classId } }}
    />
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useTranslation } from '@/lib/i18n';
import { useCurrentUser } from '@/lib/session';

import { StudentHomework } from './answer/student-homework';
import { AuthorActions } from './form/author-actions';
import { useHomework } from './queries';
import { QueryScreen } from './query-screen';
import { StaffHomework } from './review/staff-homework';

export function HomeworkScreen(): ReactNode {
  const t = useTranslation();
  const user = useCurrentUser();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useHomework(id);
  return (
    <QueryScreen
      title={t('homework.title')}
      query={query}
      headerRight={query.data?.author?.id === user.id && <AuthorActions homeworkId={id} />}
    >
      {(homework) =>
        user.role === 'student' ? (
          <StudentHomework homework={homework} />
        ) : (
          <StaffHomework homework={homework} />
        )
      }
    </QueryScreen>
  );
}

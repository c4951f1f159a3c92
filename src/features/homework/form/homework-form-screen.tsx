import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useTranslation } from '@/lib/i18n';

import { useHomework } from '../queries';
import { QueryScreen } from '../query-screen';
import { getNewValues, toValues } from './form-values';
import { HomeworkForm } from './homework-form';

export function NewHomeworkScreen(): ReactNode {
  const t = useTranslation();
  const preset = useLocalSearchParams<{ classId?: string; lessonId?: string }>();
  // One ID per form, so that a retry after a lost response creates nothing twice.
  const [id] = useState(randomUUID);
  return (
    <Screen>
      <ScreenHeader title={t('homework.form.newTitle')} />
      <HomeworkForm id={id} defaultValues={getNewValues(preset)} />
    </Screen>
  );
}

export function EditHomeworkScreen(): ReactNode {
  const t = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen title={t('homework.form.editTitle')} query={useHomework(id)}>
      {(homework) => <HomeworkForm id={id} defaultValues={toValues(homework)} saved={homework} />}
    </QueryScreen>
  );
}

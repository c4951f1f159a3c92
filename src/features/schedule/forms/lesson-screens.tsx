import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SkeletonList } from '@/components/skeleton';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

import { LessonForm } from './lesson-form';

export function NewLessonScreen(): ReactNode {
  const t = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('schedule.form.newLesson')} />
      <LessonForm />
    </Screen>
  );
}

export function EditLessonScreen(): ReactNode {
  const t = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  // The form copies the lesson once, so it must not start from a cached version.
  const { data, error, refetch } = useQuery({
    queryKey: ['lesson-form', id],
    queryFn: ({ signal }) => api.get('/lessons/{id}', { path: { id }, signal }),
    gcTime: 0,
    meta: { persist: false },
  });

  function renderContent(): ReactNode {
    if (data) return <LessonForm lesson={data} />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <View className="px-4">
        <SkeletonList />
      </View>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('schedule.form.editLesson')} subtitle={data?.className} />
      {renderContent()}
    </Screen>
  );
}

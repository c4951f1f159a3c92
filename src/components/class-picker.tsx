import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

import { EmptyState } from './empty-state';
import { ErrorState } from './error-state';
import { SelectField } from './select-field';
import { SkeletonList } from './skeleton';

interface ClassPickerProps {
  value?: string;
  onChange: (classId: string) => void;
  error?: string;
  disabled?: boolean;
}

export function ClassPicker({ value, ...props }: ClassPickerProps): ReactNode {
  const t = useTranslation();
  const query = useQuery({
    queryKey: ['classes'],
    queryFn: ({ signal }) => api.get('/classes', { signal }),
  });
  const options = (query.data?.classes ?? []).map(({ id, name, studentCount }) => ({
    value: id,
    label: name,
    description: t('common.studentCount', { count: studentCount }),
  }));

  function renderFallback(): ReactNode {
    if (query.data) return <EmptyState icon="people-outline" title={t('common.noClasses')} />;
    if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return <SkeletonList rowCount={3} />;
  }

  return (
    <SelectField
      {...props}
      label={t('common.class')}
      icon="people-outline"
      placeholder={t('common.chooseClass')}
      value={value}
      options={options}
      fallback={renderFallback()}
    />
  );
}

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

import { EmptyState } from './empty-state';
import { ErrorState } from './error-state';
import { SelectField } from './select-field';
import { SkeletonList } from './skeleton';
import { TextField } from './text-field';

const MAX_SEARCH_LENGTH = 200;
/** A shorter list fits on one screen and needs no search. */
const MIN_SEARCHABLE_CLASS_COUNT = 9;

interface ClassPickerProps {
  value?: string;
  onChange: (classId: string) => void;
  error?: string;
  disabled?: boolean;
}

export function ClassPicker({ value, ...props }: ClassPickerProps): ReactNode {
  const t = useTranslation();
  // Null until the user types, so the field stays once a search has shortened the list.
  const [search, setSearch] = useState<string | null>(null);
  const parameters = { search: search || undefined, selectedId: value || undefined };
  const query = useQuery({
    queryKey: ['classes', parameters],
    queryFn: ({ signal }) => api.get('/classes', { query: parameters, signal }),
    placeholderData: keepPreviousData,
    meta: { persist: !search },
  });
  const options = (query.data?.classes ?? []).map(({ id, name, studentCount }) => ({
    value: id,
    label: name,
    description: t('common.studentCount', { count: studentCount }),
  }));
  const isSearchable =
    search !== null || query.data?.hasMore || options.length >= MIN_SEARCHABLE_CLASS_COUNT;

  function renderFallback(): ReactNode {
    if (query.data) {
      const title = t(search ? 'common.noMatchingClasses' : 'common.noClasses');
      return <EmptyState icon="people-outline" title={title} />;
    }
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
      valueLabel={query.data?.selected?.name}
      options={options}
      header={
        isSearchable && (
          <TextField
            isInSheet
            icon="search-outline"
            label={t('common.searchClasses')}
            placeholder={t('common.searchClasses')}
            isLabelHidden
            autoCorrect={false}
            returnKeyType="search"
            value={search ?? ''}
            maxLength={MAX_SEARCH_LENGTH}
            onChangeText={setSearch}
          />
        )
      }
      fallback={renderFallback()}
    />
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SectionList, View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Icon } from '@/components/icon';
import { OfflineBanner } from '@/components/offline-banner';
import { SectionHeader } from '@/components/section-header';
import { SkeletonList } from '@/components/skeleton';
import { SummaryRow } from '@/components/summary-row';
import { usePullToRefresh } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

import { Assignment } from '../assignment';
import { formatSent } from '../format';
import { GradeTile } from '../grade-tile';
import { type Homework, type HomeworkStudent, useHomeworkStudents } from '../queries';
import { SubmissionProgress } from './submission-progress';

const SECTION_KEYS = ['submitted', 'reviewed', 'missing'] as const;

/** The assignment and its students, grouped by the state of their work. */
export function StaffHomework({ homework }: { homework: Homework }): ReactNode {
  const t = useTranslation();
  const query = useHomeworkStudents(homework.id);
  const refreshProps = usePullToRefresh(query.refetch);
  const students = query.data ?? [];
  const sections = SECTION_KEYS.map((key) => ({
    key,
    data: students.filter(({ submission }) => (submission?.status ?? 'missing') === key),
  }));
  const [unreviewedCount, reviewedCount] = sections.map(({ data }) => data.length);
  const progress = {
    studentCount: students.length,
    submittedCount: unreviewedCount + reviewedCount,
    unreviewedCount,
  };

  function renderEmptyState(): ReactNode {
    if (query.data)
      return <EmptyState icon="people-outline" title={t('homework.review.noStudents')} />;
    if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return <SkeletonList rowCount={3} />;
  }

  return (
    <SectionList
      tabIndex={0}
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={({ student }) => student.id}
      renderItem={({ item }) => <StudentCard {...item} />}
      renderSectionHeader={({ section }) => (
        <SectionHeader
          title={t(`homework.review.sections.${section.key}`)}
          detail={String(section.data.length)}
        />
      )}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={{ padding: 16, paddingTop: 8 }}
      ListHeaderComponent={
        <View className="gap-4 pb-1">
          <OfflineBanner />
          <Assignment
            homework={homework}
            chip={<Chip label={homework.className} icon="people" />}
          />
          {students.length > 0 && <SubmissionProgress progress={progress} />}
        </View>
      }
      ListEmptyComponent={<View>{renderEmptyState()}</View>}
      {...refreshProps}
    />
  );
}

function StudentCard({ student, submission }: HomeworkStudent): ReactNode {
  const chevron = <Icon name="chevron-forward" size={18} color="secondary" />;
  return (
    <Card
      className="mb-2 p-3"
      onPress={submission && (() => router.push(`/submissions/${submission.id}`))}
    >
      <SummaryRow
        left={<Avatar name={student.displayName} />}
        title={student.displayName}
        caption={submission && formatSent(submission)}
        right={
          submission?.review ? <GradeTile grade={submission.review.grade} /> : submission && chevron
        }
      />
    </Card>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { IconTile } from '@/components/icon-tile';
import { SummaryRow } from '@/components/summary-row';
import { Text } from '@/components/text';
import type { Schema } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

import { formatDeadline, formatSent, getAnswerStatus, STATUS_TONES } from '../format';
import { GradeTile } from '../grade-tile';
import type { HomeworkSummary } from '../queries';
import { SubmissionProgress } from '../review/submission-progress';

export function HomeworkCard({ homework }: { homework: HomeworkSummary }): ReactNode {
  return (
    <Card className="mb-2.5 gap-3 p-3.5" onPress={() => router.push(`/homework/${homework.id}`)}>
      {homework.progress ? (
        <StaffSummary homework={homework} progress={homework.progress} />
      ) : (
        <StudentSummary homework={homework} />
      )}
    </Card>
  );
}

function StudentSummary({ homework }: { homework: HomeworkSummary }): ReactNode {
  const t = useTranslation();
  const { title, dueAt, submission } = homework;
  const status = getAnswerStatus(dueAt, submission?.status);
  const review = submission?.review;
  const chip = <Chip label={t(`homework.status.${status}`)} tone={STATUS_TONES[status]} />;

  if (!review) {
    const isSent = submission?.status === 'submitted';
    return (
      <SummaryRow
        left={<IconTile icon={isSent ? 'paper-plane' : 'create'} />}
        title={title}
        caption={isSent ? formatSent(submission) : formatDeadline(dueAt)}
        right={chip}
      />
    );
  }
  return (
    <>
      <SummaryRow
        left={<GradeTile grade={review.grade} />}
        title={title}
        caption={review.reviewerName}
        // A long grade needs the chip's width, and the section's title says the same.
        right={review.grade.length <= 4 && chip}
      />
      {review.comment ? (
        <View className="rounded-xl bg-well px-3 py-2.5">
          <Text variant="secondary" color="white" numberOfLines={3}>
            {review.comment}
          </Text>
        </View>
      ) : null}
    </>
  );
}

interface StaffSummaryProps {
  homework: HomeworkSummary;
  progress: Schema<'HomeworkProgress'>;
}

function StaffSummary({ homework, progress }: StaffSummaryProps): ReactNode {
  const hasUnreviewed = progress.unreviewedCount > 0;
  return (
    <>
      <SummaryRow
        left={
          <IconTile
            icon={hasUnreviewed ? 'file-tray-full' : 'create'}
            color={hasUnreviewed ? 'warning' : 'accent'}
          />
        }
        title={homework.title}
        caption={`${homework.className} · ${formatDeadline(homework.dueAt)}`}
      />
      <SubmissionProgress progress={progress} />
    </>
  );
}

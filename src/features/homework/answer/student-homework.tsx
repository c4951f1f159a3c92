import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { FormScrollView } from '@/components/form-scroll-view';
import { MessageText } from '@/components/message-list/message-text';
import { OfflineBanner } from '@/components/offline-banner';
import { SubmitButton } from '@/components/submit-button';
import { SummaryRow } from '@/components/summary-row';
import { Text } from '@/components/text';
import type { Schema } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { formatDayTime } from '@/lib/time';

import { Assignment } from '../assignment';
import { ContentCard } from '../content-card';
import { formatSent, getAnswerStatus, STATUS_TONES } from '../format';
import { GradeTile } from '../grade-tile';
import type { Homework, Submission } from '../queries';
import { AnswerFields } from './answer-fields';
import { type AnswerEditor, useAnswerEditor } from './use-answer-editor';

export function StudentHomework({ homework }: { homework: Homework }): ReactNode {
  const t = useTranslation();
  const editor = useAnswerEditor(homework);
  const { submission } = homework;
  const hasBeenSubmitted = submission !== undefined && submission.status !== 'draft';
  const draftStatus = editor.hasChanges ? 'draft' : undefined;
  const status = getAnswerStatus(
    homework.dueAt,
    hasBeenSubmitted ? submission.status : draftStatus,
  );

  return (
    <FormScrollView
      footer={
        status !== 'reviewed' && <Actions editor={editor} isResubmission={hasBeenSubmitted} />
      }
    >
      <OfflineBanner />
      <Assignment
        homework={homework}
        chip={<Chip label={t(`homework.status.${status}`)} tone={STATUS_TONES[status]} />}
      />
      {submission?.review && <ReviewCard review={submission.review} />}
      {editor.isEditing ? (
        <AnswerFields homework={homework} editor={editor} isResubmission={hasBeenSubmitted} />
      ) : (
        submission && <SubmittedAnswer submission={submission} />
      )}
    </FormScrollView>
  );
}

function Actions(props: { editor: AnswerEditor; isResubmission: boolean }): ReactNode {
  const { editor, isResubmission } = props;
  const t = useTranslation();
  if (!editor.isEditing) {
    return (
      <Button
        label={t('homework.answer.edit')}
        icon="create-outline"
        variant="secondary"
        onPress={editor.startEditing}
      />
    );
  }
  return (
    <>
      {editor.submitError && (
        <Banner icon="alert-circle-outline" tone="error" message={editor.submitError} />
      )}
      <View className="flex-row gap-2">
        {isResubmission && (
          <Button label={t('common.cancel')} variant="secondary" onPress={editor.discardChanges} />
        )}
        <SubmitButton
          label={t(isResubmission ? 'homework.answer.resubmit' : 'homework.answer.submit')}
          className="flex-1"
          disabled={isResubmission && !editor.hasChanges}
          isLoading={editor.isSubmitting}
          onPress={editor.submit}
        />
      </View>
    </>
  );
}

function ReviewCard({ review }: { review: Schema<'Review'> }): ReactNode {
  const t = useTranslation();
  return (
    <Card className="gap-3 p-3.5">
      <SummaryRow
        left={<GradeTile grade={review.grade} />}
        title={review.reviewerName ?? t('homework.review.grade')}
        caption={formatDayTime(review.reviewedAt)}
      />
      {review.comment ? (
        <View className="rounded-xl bg-well px-3 py-2.5">
          <MessageText text={review.comment} linkColor="accent" />
        </View>
      ) : null}
    </Card>
  );
}

function SubmittedAnswer({ submission }: { submission: Submission }): ReactNode {
  const t = useTranslation();
  return (
    <View className="gap-2.5">
      <SummaryRow title={t('homework.answer.title')} caption={formatSent(submission)} />
      <ContentCard text={submission.text} files={submission.files} />
      {submission.status === 'submitted' && (
        <Text variant="secondary" className="text-center">
          {t('homework.answer.editableUntilReview')}
        </Text>
      )}
    </View>
  );
}

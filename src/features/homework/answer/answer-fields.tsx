import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useTranslation } from '@/lib/i18n';

import { AttachmentEditor } from '../files/attachment-editor';
import { isPast } from '../format';
import type { Homework } from '../queries';
import type { LocalDraft } from './drafts';
import type { AnswerEditor } from './use-answer-editor';

interface AnswerFieldsProps {
  homework: Homework;
  editor: AnswerEditor;
  isResubmission: boolean;
}

export function AnswerFields({ homework, editor, isResubmission }: AnswerFieldsProps): ReactNode {
  const t = useTranslation();
  const { answer, edit, localDraft } = editor;
  const notices = [
    isResubmission && t('homework.answer.resubmitNotice'),
    isPast(homework.dueAt) && t('homework.answer.lateNotice'),
  ].filter(Boolean);

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="heading" role="heading">
          {t('homework.answer.title')}
        </Text>
        {localDraft && editor.hasChanges && <SaveStatus draft={localDraft} />}
      </View>
      {notices.length > 0 && (
        <Banner icon="information-circle-outline" tone="accent" message={notices.join(' ')} />
      )}
      <TextField
        label={t('homework.answer.title')}
        placeholder={t('homework.answer.placeholder')}
        isLabelHidden
        multiline
        readOnly={editor.isSubmitting}
        value={answer.text}
        error={editor.textError}
        onChangeText={(text) => edit((current) => ({ ...current, text }))}
      />
      <AttachmentEditor
        homeworkId={homework.id}
        attachments={answer.files}
        onPick={editor.attachFile}
        onRemove={(file) =>
          edit(({ text, files }) => ({ text, files: files.filter(({ id }) => id !== file.id) }))
        }
      />
    </View>
  );
}

const SAVE_STATUS_ICONS = {
  saved: 'cloud-done-outline',
  saving: 'cloud-upload-outline',
  savedOnDevice: 'phone-portrait-outline',
} as const;

function SaveStatus({ draft }: { draft: LocalDraft }): ReactNode {
  const t = useTranslation();
  const unsavedStatus = draft.errorCode ? 'savedOnDevice' : 'saving';
  const status = draft.isSaved ? 'saved' : unsavedStatus;
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={SAVE_STATUS_ICONS[status]} size={15} color="secondary" />
      <Text variant="secondary">{t(`homework.answer.draft.${status}`)}</Text>
    </View>
  );
}

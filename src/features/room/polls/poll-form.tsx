import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormState, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { FieldError } from '@/components/field';
import { FormTextField } from '@/components/form-text-field';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { translateError, useTranslation } from '@/lib/i18n';

import { sendRoomCommand } from '../presence';
import {
  EMPTY_POLL_FORM,
  MAX_OPTION_COUNT,
  MIN_OPTION_COUNT,
  type PollFormValues,
} from './poll-schema';

const TEMPLATES = ['yesNo', 'letters', 'understanding'] as const;

/** The caller owns `form`, so that a draft survives the dismissal of the sheet. */
export function PollForm({ form }: { form: UseFormReturn<PollFormValues> }): ReactElement {
  const t = useTranslation();
  const { control } = form;
  const options = useFieldArray({ control, name: 'options' });
  const { isSubmitting, isDirty } = useFormState({ control });
  const [pollId] = useState(randomUUID);
  const [failure, setFailure] = useState<unknown>();

  const submitPoll = form.handleSubmit(async (values) => {
    const texts = values.options.map(({ text }) => text);
    try {
      setFailure(undefined);
      await sendRoomCommand('poll:open', { pollId, question: values.question, options: texts });
      form.reset(EMPTY_POLL_FORM);
    } catch (error) {
      setFailure(error);
    }
  });

  function applyTemplate(name: (typeof TEMPLATES)[number]): void {
    const texts = t(`polls.templates.${name}.options`).split('|');
    const question = t(`polls.templates.${name}.question`);
    form.reset({ question, options: texts.map((text) => ({ text })) }, { keepDefaultValues: true });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="question"
        label={t('polls.form.question')}
        placeholder={t('polls.form.questionPlaceholder')}
        isInSheet
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('options.0.text')}
      />
      <Text variant="secondary" className="-mb-1">
        {t('polls.form.options')}
      </Text>
      {options.fields.map(({ id }, index) => (
        <FormTextField
          key={id}
          control={control}
          name={`options.${index}.text`}
          label={t('polls.form.option', { number: index + 1 })}
          placeholder={t('polls.form.option', { number: index + 1 })}
          isLabelHidden
          isInSheet
          {...(index + 1 < options.fields.length && {
            returnKeyType: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: () => form.setFocus(`options.${index + 1}.text`),
          })}
          right={
            options.fields.length > MIN_OPTION_COUNT && (
              <IconButton
                icon="remove-circle-outline"
                color="secondary"
                accessibilityLabel={t('polls.form.removeOption', { number: index + 1 })}
                onPress={() => options.remove(index)}
              />
            )
          }
        />
      ))}
      {options.fields.length < MAX_OPTION_COUNT && (
        <Button
          label={t('polls.form.addOption')}
          icon="add"
          variant="text"
          size="small"
          className="-my-1"
          onPress={() => options.append({ text: '' })}
        />
      )}
      {!isDirty && (
        <View className="flex-row flex-wrap gap-2">
          {TEMPLATES.map((name) => (
            <Button
              key={name}
              label={t(`polls.templates.${name}.name`)}
              variant="secondary"
              size="small"
              className="grow"
              onPress={() => applyTemplate(name)}
            />
          ))}
        </View>
      )}
      {failure !== undefined && <FieldError message={translateError(failure)} />}
      <Button
        label={t('polls.form.submit')}
        isLoading={isSubmitting}
        onPress={() => void submitPoll()}
      />
    </>
  );
}

import { yupResolver } from '@hookform/resolvers/yup';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { type InferType, object, string } from 'yup';

import { EMAIL_INPUT_PROPS } from '@/components/email-input-props';
import { Field } from '@/components/field';
import { FormScrollView } from '@/components/form-scroll-view';
import { FormTextField, translateFieldError } from '@/components/form-text-field';
import { LANGUAGE_OPTIONS } from '@/components/language-picker';
import { OfflineBanner } from '@/components/offline-banner';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SegmentedControl } from '@/components/segmented-control';
import { SubmitButton } from '@/components/submit-button';
import { api } from '@/lib/api';
import { getLocale, type Locale, useTranslation } from '@/lib/i18n';
import { emailSchema } from '@/lib/validation';

import { suggestTiming, timingSchema, toInterval } from './timing';
import { TimingFields } from './timing-fields';
import { useScheduleSubmit } from './use-schedule-submit';

const DEFAULT_DURATION_MINUTES = 30;

const consultationSchema = object({
  guestEmail: emailSchema,
  timing: timingSchema,
  locale: string<Locale>().required(),
});

type ConsultationValues = InferType<typeof consultationSchema>;

function getInitialValues(): ConsultationValues {
  return { guestEmail: '', timing: suggestTiming(DEFAULT_DURATION_MINUTES), locale: getLocale() };
}

export function NewConsultationScreen(): ReactNode {
  const t = useTranslation();
  const [id] = useState(() => randomUUID());
  const [defaultValues] = useState(getInitialValues);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(consultationSchema),
    defaultValues,
  });
  const timingController = useController({ control, name: 'timing' });
  const localeField = useController({ control, name: 'locale' }).field;
  const submission = useScheduleSubmit({
    isDirty: formState.isDirty,
    saveValues: ({ guestEmail, timing, locale }: ConsultationValues) => {
      const { startsAt } = toInterval(timing);
      const body = { id, guestEmail, startsAt, durationMinutes: timing.durationMinutes, locale };
      return api.post('/consultations', { body });
    },
    describeSuccess: ({ guestEmail }) => t('consultation.sent', { email: guestEmail }),
  });

  return (
    <Screen>
      <ScreenHeader title={t('consultation.new')} />
      <FormScrollView
        footer={
          <SubmitButton
            label={t('consultation.send')}
            icon="paper-plane-outline"
            isLoading={submission.isPending}
            onPress={handleSubmit((values) => submission.mutate(values))}
          />
        }
      >
        <OfflineBanner />
        <FormTextField
          control={control}
          name="guestEmail"
          label={t('consultation.guestEmail')}
          hint={t('consultation.guestEmailHint')}
          {...EMAIL_INPUT_PROPS}
          autoComplete="off"
        />
        <TimingFields
          value={timingController.field.value}
          onChange={timingController.field.onChange}
          error={translateFieldError(timingController.fieldState.error)}
        />
        <Field label={t('consultation.invitationLanguage')}>
          <SegmentedControl
            accessibilityLabel={t('consultation.invitationLanguage')}
            options={LANGUAGE_OPTIONS}
            value={localeField.value}
            onChange={localeField.onChange}
          />
        </Field>
      </FormScrollView>
    </Screen>
  );
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showError, showSnackbar } from '@/components/snackbar';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { goBack } from '@/lib/navigation';
import { toDateKey } from '@/lib/time';

import { selectDay } from '../selected-day';
import { invalidateSchedule } from '../use-schedule';

interface SubmitOptions<Values, Saved> {
  isDirty: boolean;
  saveValues: (values: Values) => Promise<Saved>;
  describeSuccess: (saved: Saved) => string;
}

/** Saves a form and returns to Schedule on the saved day. A failure keeps the form as it is. */
export function useScheduleSubmit<Values, Saved extends { startsAt: string }>({
  isDirty,
  saveValues,
  describeSuccess,
}: SubmitOptions<Values, Saved>): UseMutationResult<Saved, unknown, Values> {
  const allowLeave = useDiscardGuard(isDirty);
  return useMutation({
    mutationFn: saveValues,
    onError: showError,
    onSuccess: (saved) => {
      void invalidateSchedule();
      selectDay(toDateKey(saved.startsAt));
      showSnackbar(describeSuccess(saved));
      allowLeave();
      goBack();
    },
  });
}

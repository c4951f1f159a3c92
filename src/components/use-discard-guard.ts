import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { translate } from '@/lib/i18n';

import { confirmAction } from './confirm-dialog';

/**
 * Asks before the screen is removed while `isDirty`. Call the returned function before navigating
 * away after a successful save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldLeave =
      isLeaveAllowedRef.current ||
      (await confirmAction({
        title: translate('common.discardTitle'),
        message: translate('common.discardMessage'),
        confirmLabel: translate('common.discard'),
        cancelLabel: translate('common.keepEditing'),
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return () => {
    isLeaveAllowedRef.current = true;
  };
}

import { showSnackbar } from '@/components/snackbar';
import { translate } from '@/lib/i18n';
import { useServerEvent } from '@/lib/realtime';

/** Tells a host, on any screen, that their guest's link was redeemed again. */
export function useGuestReplacedNotice(): void {
  useServerEvent('consultation:guest-replaced', ({ guestName }) =>
    showSnackbar(translate('consultation.guestReplaced', { name: guestName })),
  );
}

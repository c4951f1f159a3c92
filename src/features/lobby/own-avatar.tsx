import type { ReactNode } from 'react';

import { Avatar } from '@/components/avatar';
import { useSession } from '@/lib/session';

export function OwnAvatar({ size }: { size: number }): ReactNode {
  const name = useSession(({ guest, user }) => guest?.displayName ?? user?.displayName ?? '');
  return <Avatar name={name} size={size} />;
}

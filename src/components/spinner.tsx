import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTranslation } from '@/lib/i18n';
import { type ColorName, colors } from '@/lib/theme';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
}

export function Spinner({ size = 'small', color = 'accent' }: SpinnerProps): ReactNode {
  const t = useTranslation();
  return <ActivityIndicator size={size} color={colors[color]} aria-label={t('common.loading')} />;
}

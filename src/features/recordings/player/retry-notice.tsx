import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';

interface RetryNoticeProps {
  message: string;
  onRetry: () => void;
}

export function RetryNotice({ message, onRetry }: RetryNoticeProps): ReactNode {
  const t = useTranslation();
  return (
    <View role="alert" className="items-center justify-center gap-3 p-4">
      <Text className="text-center">{message}</Text>
      <Button label={t('common.retry')} variant="secondary" size="small" onPress={onRetry} />
    </View>
  );
}

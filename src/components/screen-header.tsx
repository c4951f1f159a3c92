import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';

import { IconButton } from './icon-button';
import { Text } from './text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  right?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack = goBack,
  right,
}: ScreenHeaderProps): ReactNode {
  const t = useTranslation();
  return (
    <View className="min-h-14 flex-row items-center gap-1 pl-1 pr-3">
      <IconButton icon="chevron-back" accessibilityLabel={t('common.back')} onPress={onBack} />
      <View className="flex-1 py-1.5">
        <Text variant="heading" role="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {right}
    </View>
  );
}

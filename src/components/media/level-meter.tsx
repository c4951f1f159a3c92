import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/lib/i18n';
import { useMediaSession } from '@/lib/media';

const BAR_COUNT = 14;

export function LevelMeter(): ReactNode {
  const t = useTranslation();
  const session = useMediaSession();
  const [litBarCount, setLitBarCount] = useState(0);

  useEffect(
    () => session.level.subscribe((level) => setLitBarCount(Math.round(level * BAR_COUNT))),
    [session],
  );

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('media.microphoneLevel')}
      aria-valuemin={0}
      aria-valuemax={BAR_COUNT}
      aria-valuenow={litBarCount}
      className="flex-row gap-[3px]"
    >
      {Array.from({ length: BAR_COUNT }, (_, index) => (
        <View
          key={index}
          className={`h-4 w-1 rounded-full ${index < litBarCount ? 'bg-success' : 'bg-white/15'}`}
        />
      ))}
    </View>
  );
}

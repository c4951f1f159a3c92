import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';

/** A grade is free text, so the tile widens for a word. */
export function GradeTile({ grade }: { grade: string }): ReactNode {
  const t = useTranslation();
  return (
    <View
      role="img"
      aria-label={t('homework.gradeLabel', { grade })}
      className="min-h-10 min-w-10 max-w-[40%] items-center justify-center rounded-xl bg-success/15 px-2 py-1"
    >
      <Text
        variant={grade.length > 4 ? 'chip' : 'heading'}
        weight="bold"
        color="success"
        className="text-center"
      >
        {grade}
      </Text>
    </View>
  );
}

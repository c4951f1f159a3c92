import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/chip';
import { Text } from '@/components/text';
import type { Schema } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

/** A bar of reviewed, unreviewed and missing work, with the counts as text. */
export function SubmissionProgress(props: { progress: Schema<'HomeworkProgress'> }): ReactNode {
  const { studentCount, submittedCount, unreviewedCount } = props.progress;
  const t = useTranslation();
  return (
    <View className="gap-2">
      <View className="h-1.5 flex-row overflow-hidden rounded-full bg-white/15">
        <View className="bg-success" style={{ flexGrow: submittedCount - unreviewedCount }} />
        <View className="bg-warning" style={{ flexGrow: unreviewedCount }} />
        <View style={{ flexGrow: studentCount - submittedCount }} />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="secondary">
          {t('homework.review.submittedCount', { submittedCount, studentCount })}
        </Text>
        {unreviewedCount > 0 && (
          <Chip label={t('homework.review.unreviewedCount', { unreviewedCount })} tone="warning" />
        )}
      </View>
    </View>
  );
}

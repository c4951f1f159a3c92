import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';

import { ContentCard } from './content-card';
import { formatDeadline } from './format';
import type { Homework } from './queries';

/** The title, deadline, author, text and attachments, as both students and staff see them. */
export function Assignment({ homework, chip }: { homework: Homework; chip: ReactNode }): ReactNode {
  const t = useTranslation();
  const { title, dueAt, author, lessonTitle, body, attachments } = homework;
  const origin = [author?.displayName, lessonTitle && t('homework.lesson', { title: lessonTitle })]
    .filter(Boolean)
    .join(' · ');
  return (
    <View className="gap-2.5">
      <Text variant="title" role="heading">
        {title}
      </Text>
      <View className="flex-row flex-wrap items-center gap-2">
        {chip}
        <Text variant="secondary">{formatDeadline(dueAt)}</Text>
      </View>
      <ContentCard text={body} files={attachments} />
      {origin ? (
        <View className="flex-row items-center gap-2">
          {author && <Avatar name={author.displayName} size={24} />}
          <Text variant="secondary" className="flex-1">
            {origin}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

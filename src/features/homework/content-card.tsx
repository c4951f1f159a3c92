import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { MessageText } from '@/components/message-list/message-text';

import { StoredFile } from './files/stored-file';
import type { FileRef } from './queries';

interface ContentCardProps {
  text: string;
  files: FileRef[];
  hasPreviews?: boolean;
}

/** The text and files of an assignment or an answer. */
export function ContentCard({ text, files, hasPreviews }: ContentCardProps): ReactNode {
  if (!text && files.length === 0) return null;
  return (
    <Card className="px-4 py-2">
      {text ? (
        <View className="py-2">
          <MessageText text={text} linkColor="accent" />
        </View>
      ) : null}
      {files.map((file) => (
        <StoredFile key={file.id} file={file} hasPreview={hasPreviews} />
      ))}
    </Card>
  );
}

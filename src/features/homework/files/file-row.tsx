import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { IconTile } from '@/components/icon-tile';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';

import { formatFileSize, getFileIcon, isViewableImage } from './file-rules';

interface FileRowProps {
  file: { name: string; mime: string; sizeBytes: number };
  /** The content on this device, for an image's thumbnail. */
  localUri?: string | null;
  progress?: number;
  errorMessage?: string;
  onPress?: () => void;
  /** A decoration inside the pressable area. */
  accessory?: ReactNode;
  /** Buttons after the pressable area. */
  children?: ReactNode;
}

const CONTENT_CLASS = 'min-h-control flex-1 flex-row items-center gap-3 py-1.5';

export function FileRow(props: FileRowProps): ReactNode {
  const { file, localUri, progress, errorMessage, onPress, accessory, children } = props;
  const t = useTranslation();

  function renderStatus(): ReactNode {
    if (errorMessage) {
      return (
        <Text variant="secondary" color="error" role="alert">
          {errorMessage}
        </Text>
      );
    }
    if (progress === undefined) {
      return <Text variant="secondary">{formatFileSize(file.sizeBytes)}</Text>;
    }
    return (
      <View className="py-[7px]">
        <ProgressBar progress={progress} accessibilityLabel={file.name} />
      </View>
    );
  }

  const content = (
    <>
      {localUri && isViewableImage(file.mime) ? (
        <Image source={localUri} alt="" style={{ width: 40, height: 40, borderRadius: 12 }} />
      ) : (
        <IconTile icon={getFileIcon(file.mime)} color={errorMessage ? 'error' : 'accent'} />
      )}
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </Text>
        {renderStatus()}
      </View>
      {accessory}
    </>
  );

  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role="button"
          aria-label={t('homework.files.open', { name: file.name })}
          onPress={onPress}
          className={`${CONTENT_CLASS} active:opacity-70`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASS}>{content}</View>
      )}
      {children}
    </View>
  );
}

export function RemoveButton({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  const t = useTranslation();
  return (
    <IconButton
      icon="close"
      color="secondary"
      accessibilityLabel={t('homework.files.remove', { name })}
      onPress={onPress}
    />
  );
}

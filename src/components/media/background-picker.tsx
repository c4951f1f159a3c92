import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { useAdapters } from '@/lib/adapters';
import { useTranslation } from '@/lib/i18n';
import {
  type Background,
  PRESET_IDS,
  PRESET_PICTURES,
  useMediaSession,
  useMediaState,
} from '@/lib/media';
import { sizes } from '@/lib/theme';

/** A row of backgrounds that scrolls to the edges of a parent with the usual gutter. */
export function BackgroundPicker(): ReactNode {
  const t = useTranslation();
  const { getGalleryPictureUri } = useAdapters().media;
  const session = useMediaSession();
  const selected = useMediaState((state) => state.settings.background);
  const galleryPictureKey = useMediaState((state) => state.settings.galleryPictureKey);

  function getOptionProps(background: Background): OptionProps {
    return {
      label: t(`media.backgrounds.${background}`),
      isSelected: background === selected,
      onPress: () => void session.setBackground(background),
    };
  }

  return (
    // The gesture handler's scroll view also scrolls inside an Android bottom sheet.
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <View role="radiogroup" aria-label={t('media.background')} className="flex-row px-3">
        <Option {...getOptionProps('none')} icon="ban-outline" />
        <Option {...getOptionProps('blur')} icon="water-outline" />
        {galleryPictureKey !== null && (
          <Option
            {...getOptionProps('gallery')}
            picture={{ uri: getGalleryPictureUri(galleryPictureKey) }}
          />
        )}
        <Option
          label={t('media.openGallery')}
          icon="images-outline"
          onPress={() => void session.pickGalleryBackground()}
        />
        {PRESET_IDS.map((presetId) => (
          <Option
            key={presetId}
            {...getOptionProps(presetId)}
            picture={PRESET_PICTURES[presetId]}
          />
        ))}
      </View>
    </ScrollView>
  );
}

interface OptionProps {
  label: string;
  /** Absent for an action, which is a button and not a choice. */
  isSelected?: boolean;
  onPress: () => void;
  icon?: IconName;
  picture?: number | { uri: string };
}

function Option({ label, isSelected, onPress, icon, picture }: OptionProps): ReactNode {
  const ringClass = isSelected ? 'border-accent' : 'border-transparent';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="items-center gap-0.5 active:opacity-70"
    >
      <View aria-hidden className={`rounded-2xl border-2 p-0.5 ${ringClass}`}>
        <View className="h-[52px] w-[60px] items-center justify-center overflow-hidden rounded-xl bg-control">
          {icon && <Icon name={icon} size={22} />}
          {picture !== undefined && <Image source={picture} style={StyleSheet.absoluteFill} />}
        </View>
      </View>
      <Text
        variant="chip"
        weight={isSelected ? 'semibold' : 'regular'}
        color={isSelected ? 'accent' : 'secondary'}
        className="px-1"
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
});

import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useTranslation } from '@/lib/i18n';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ImageViewerProps {
  uri: string;
  name: string;
  onShare: () => void;
  onClose: () => void;
}

/** Shows a photo on the full screen. Rotation helps with a notebook photographed sideways. */
export function ImageViewer({ uri, name, onShare, onClose }: ImageViewerProps): ReactNode {
  const t = useTranslation();
  const [quarterTurnCount, setQuarterTurnCount] = useState(0);
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={name}
      onRequestClose={onClose}
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Screen variant="flat">
          <ScreenHeader
            title={name}
            onBack={onClose}
            right={
              <>
                <IconButton
                  icon="refresh"
                  accessibilityLabel={t('homework.files.rotate')}
                  onPress={() => setQuarterTurnCount((quarterTurnCount + 1) % 4)}
                />
                <IconButton
                  icon="share-outline"
                  accessibilityLabel={t('homework.files.share')}
                  onPress={onShare}
                />
              </>
            }
          />
          <ZoomableImage uri={uri} name={name} quarterTurnCount={quarterTurnCount} />
        </Screen>
      </GestureHandlerRootView>
    </Modal>
  );
}

interface ZoomableImageProps {
  uri: string;
  name: string;
  quarterTurnCount: number;
}

function ZoomableImage({ uri, name, quarterTurnCount }: ZoomableImageProps): ReactNode {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function limitOffset(value: number, frameLength: number): number {
    'worklet';
    const limit = (frameLength * (scale.get() - 1)) / 2;
    return clamp(value, -limit, limit);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const { x, y } = offset.get();
      offset.set({ x: limitOffset(x + changeX, width), y: limitOffset(y + changeY, height) });
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(() => {
        scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      }),
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: limitOffset(offset.get().x, width) },
      { translateY: limitOffset(offset.get().y, height) },
      { scale: scale.get() },
    ],
  }));
  const size = quarterTurnCount % 2 === 0 ? { width, height } : { width: height, height: width };

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={(event) => setFrame(event.nativeEvent.layout)}
      >
        <Animated.View style={[styles.centered, zoomStyle]}>
          <View
            className="pointer-events-none"
            style={[size, { transform: [{ rotate: `${quarterTurnCount * 90}deg` }] }]}
          >
            <Image
              source={uri}
              accessibilityLabel={name}
              contentFit="contain"
              allowDownscaling={false}
              style={{ flex: 1 }}
            />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  centered: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'center' },
});

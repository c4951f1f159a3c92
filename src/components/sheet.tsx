import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/lib/i18n';

import { IconButton } from './icon-button';
import { useBottomPadding } from './screen';
import { Text } from './text';

const MIN_TOP_GAP = 24;

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet; not when `isOpen` becomes false. */
  onClose: () => void;
  title: string;
  /** Replaces the visible title, which remains the dialog's label. */
  headerLeft?: ReactNode;
  /** Replaces the close button. */
  headerRight?: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
  /** A fixed height such as `75%`, which `children` fill. Without it the sheet fits its content. */
  snapPoint?: string;
  /** Leaves the screen behind the sheet undimmed. A press there still closes the sheet. */
  isBackdropTransparent?: boolean;
}

/** A modal bottom sheet. Its content renders at the root, outside the caller's React contexts. */
export function Sheet({
  isOpen,
  onClose,
  title,
  headerLeft,
  headerRight,
  children,
  footer,
  snapPoint,
  isBackdropTransparent = false,
}: SheetProps): ReactNode {
  const t = useTranslation();
  const topInset = useSafeAreaInsets().top + MIN_TOP_GAP;
  const paddingBottom = useBottomPadding();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    const modal = modalRef.current;
    if (!isOpen || !modal) return;
    isPresentedRef.current = true;
    Keyboard.dismiss();
    modal.present();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modal.dismiss();
      return true;
    });
    return () => {
      backSubscription.remove();
      if (isPresentedRef.current) modal.dismiss();
      isPresentedRef.current = false;
    };
  }, [isOpen]);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  const header = (
    <View className="min-h-touch flex-row items-center gap-3">
      <View className="flex-1">
        {headerLeft ?? (
          <Text variant="title" role="heading">
            {title}
          </Text>
        )}
      </View>
      {headerRight ?? (
        <IconButton
          icon="close"
          color="secondary"
          accessibilityLabel={t('common.close')}
          onPress={onClose}
          className="-mr-2"
        />
      )}
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={topInset}
      snapPoints={snapPoint ? [snapPoint] : undefined}
      enableDynamicSizing={!snapPoint}
      // The padding for an over-drag shows as blank space when a field is focused.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      // As one accessible element, the sheet would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={isBackdropTransparent ? TransparentBackdrop : Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      {snapPoint ? (
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          className="flex-1"
          style={{ paddingBottom }}
        >
          <View className="px-4 pb-2">{header}</View>
          <View className="flex-1">{children}</View>
          {footer ? <View className="gap-3 px-4 pt-3">{footer}</View> : null}
        </View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-label={title}
            aria-modal
            className="gap-3 px-4"
            style={{ paddingBottom }}
          >
            {header}
            {children}
            {footer}
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

/** Uses a colour, because on iOS a view with zero opacity receives no touches. */
function TransparentBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return <Backdrop {...props} style={[props.style, { backgroundColor: 'transparent' }]} />;
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <View
      className="pointer-events-none rounded-t-sheet border-t border-white/15 bg-sheet"
      style={style}
    />
  );
}

function Handle(): ReactNode {
  return (
    <View className="items-center pb-1.5 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-white/25" />
    </View>
  );
}

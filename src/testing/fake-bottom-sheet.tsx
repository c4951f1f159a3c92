import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';

interface FakeBottomSheetModalProps {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  children: ReactNode;
  onDismiss: () => void;
}

/** The library's own mock always renders its children; this one renders them only when presented. */
export function FakeBottomSheetModal({
  ref,
  children,
  onDismiss,
}: FakeBottomSheetModalProps): ReactNode {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      void Promise.resolve().then(onDismiss);
    },
  }));
  return isPresented ? children : null;
}

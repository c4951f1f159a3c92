import type { ReactElement, ReactNode } from 'react';

import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';

import { closePanel } from '../presence';

interface EditorSheetProps {
  isOpen: boolean;
  headerRight?: ReactNode;
  /** The main button, shown under the hint on dragging. Without it the sheet has no footer. */
  action?: ReactNode;
  children: ReactNode;
}

/** The host's sheet around a GroupEditor, before the groups start and while they run. */
export function EditorSheet({
  isOpen,
  headerRight,
  action,
  children,
}: EditorSheetProps): ReactElement {
  const t = useTranslation();
  const footer = action && (
    <>
      <Text variant="secondary" className="text-center">
        {t('breakout.dragHint')}
      </Text>
      {action}
    </>
  );
  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => closePanel('groups')}
      title={t('breakout.title')}
      snapPoint="82%"
      headerRight={headerRight}
      footer={footer}
    >
      {children}
    </Sheet>
  );
}

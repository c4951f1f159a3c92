import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Fab } from '@/components/fab';
import { ListRow, RowGroup } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { useTranslation } from '@/lib/i18n';

/** A teacher chooses between a lesson and a consultation; a mentor creates consultations only. */
export function CreateButton({ canCreateLesson }: { canCreateLesson: boolean }): ReactNode {
  const t = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openForm(path: '/lessons/new' | '/consultations/new'): void {
    setIsOpen(false);
    router.navigate(path);
  }

  return (
    <>
      <Fab
        label={t('schedule.create')}
        icon="add"
        onPress={() => (canCreateLesson ? setIsOpen(true) : openForm('/consultations/new'))}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('schedule.create')}>
        <RowGroup>
          <ListRow
            icon="school-outline"
            label={t('schedule.form.newLesson')}
            description={t('schedule.form.newLessonHint')}
            hasChevron
            onPress={() => openForm('/lessons/new')}
          />
          <ListRow
            icon="person-add-outline"
            label={t('consultation.new')}
            description={t('consultation.newHint')}
            hasChevron
            onPress={() => openForm('/consultations/new')}
          />
        </RowGroup>
      </Sheet>
    </>
  );
}

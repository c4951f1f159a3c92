import { yupResolver } from '@hookform/resolvers/yup';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import type { Point } from '@/components/board-canvas';
import { Button } from '@/components/button';
import { FormTextField } from '@/components/form-text-field';
import { Sheet } from '@/components/sheet';
import { useTranslation } from '@/lib/i18n';
import { createTextSchema } from '@/lib/validation';

import { queueStrokes } from './board-commands';
import { useToolStore } from './board-store';

const MAX_TEXT_LENGTH = 200;

const schema = object({
  text: createTextSchema({ max: MAX_TEXT_LENGTH }, 'board.text.tooLong', 'board.text.required'),
});

interface BoardTextSheetProps {
  /** Where the text goes. The sheet is open while it is set. */
  origin: Point | undefined;
  onClose: () => void;
}

/** Dismissing the sheet keeps the typed text for the next tap on the board. */
export function BoardTextSheet({ origin, onClose }: BoardTextSheetProps): ReactElement {
  const t = useTranslation();
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { text: '' },
  });

  const submitText = handleSubmit(({ text }) => {
    if (!origin) return;
    const { color, size } = useToolStore.getState();
    queueStrokes([{ id: randomUUID(), tool: 'text', color, size, points: [origin], text }]);
    reset();
    onClose();
  });

  return (
    <Sheet
      isOpen={origin !== undefined}
      onClose={onClose}
      title={t('board.text.title')}
      footer={<Button label={t('board.text.submit')} onPress={() => void submitText()} />}
    >
      <FormTextField
        control={control}
        name="text"
        label={t('board.text.label')}
        placeholder={t('board.text.placeholder')}
        isLabelHidden
        isInSheet
        autoFocus
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void submitText()}
      />
    </Sheet>
  );
}

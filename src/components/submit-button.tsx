import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button, type ButtonProps } from './button';

/** Closes the keyboard before `onPress`, because it could cover a field's validation error. */
export function SubmitButton({ onPress, ...props }: ButtonProps): ReactNode {
  return (
    <Button
      {...props}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    />
  );
}

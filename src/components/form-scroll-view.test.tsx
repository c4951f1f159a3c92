import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { renderWithProviders } from '@/testing';

import { FormScrollView } from './form-scroll-view';
import { SubmitButton } from './submit-button';
import { TextField } from './text-field';

function renderForm() {
  renderWithProviders(
    <FormScrollView footer={<SubmitButton label="Save" onPress={jest.fn()} />}>
      <TextField label="Title" />
    </FormScrollView>,
  );
}

it('scrolls the focused field above a footer of any height', () => {
  const footerHeight = 200;
  renderForm();

  fireEvent(screen.getByRole('button', { name: 'Save' }), 'layout', {
    nativeEvent: { layout: { height: footerHeight } },
  });

  const { bottomOffset } = screen.UNSAFE_getByType(KeyboardAwareScrollView).props;
  expect(bottomOffset).toBeGreaterThan(footerHeight);
});

it('closes the keyboard when the form is submitted', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  renderForm();

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(dismissKeyboard).toHaveBeenCalled();
});

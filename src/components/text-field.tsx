import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, fonts, sizes, typeScale } from '@/lib/theme';

import { Field, getFieldFrameClass } from './field';
import { Icon, type IconName } from './icon';
import { MAX_FONT_SCALE } from './text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  icon?: IconName;
  right?: ReactNode;
  /** Makes the enclosing Sheet move above the keyboard. */
  isInSheet?: boolean;
  isLabelHidden?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  icon,
  right,
  isInSheet = false,
  isLabelHidden = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const Input = isInSheet ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
  return (
    <Field label={isLabelHidden ? undefined : label} error={error} hint={hint}>
      <View className={getFieldFrameClass(Boolean(error), isFocused)}>
        {icon && (
          <View className="-mr-1 pl-3.5">
            <Icon name={icon} color="secondary" />
          </View>
        )}
        <Input
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.disabled}
          selectionColor={colors.indicator}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {right}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: 14,
    color: colors.white,
    fontFamily: fonts.regular,
    fontSize: typeScale.heading.fontSize,
    // The frame's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});

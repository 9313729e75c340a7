import { type ReactNode, type Ref, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { type ColorName, MAX_DENSE_FONT_SCALE, RADIUS, SIZE, TYPOGRAPHY } from '@/constants/theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';

export interface InputProps extends TextInputProps {
  'aria-label': string;
  ref?: Ref<TextInput>;
  icon?: IconName;
  unit?: string;
  hasError?: boolean;
}

const InputBox = styled.View<{ $borderColor: ColorName }>`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  padding: 0 14px;
  border-radius: ${RADIUS.input}px;
  border: 2px solid ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  background-color: ${({ theme }) => theme.colors.input};
`;

const NativeInput = styled(TextInput)`
  flex: 1;
  min-width: 0;
  min-height: ${({ multiline }) => (multiline ? 160 : SIZE.input - 4)}px;
  padding: 10px 0;
  outline-width: 0;
  outline-style: solid;
  color: ${({ theme }) => theme.colors.text};
  font-family: ${TYPOGRAPHY.body.fontFamily};
  font-size: ${TYPOGRAPHY.body.fontSize}px;
`;

export function Input({ icon, unit, hasError = false, ...props }: InputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? 'accent' : 'input';
  return (
    <InputBox $borderColor={hasError ? 'danger' : focusColor}>
      {icon && <Icon name={icon} size={18} color="textMuted" />}
      <NativeInput
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
      />
      {unit !== undefined && (
        <Text
          aria-hidden
          variant="small"
          color="textMuted"
          maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
        >
          {unit}
        </Text>
      )}
    </InputBox>
  );
}

export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Another field to validate again when this one changes. */
  dependentName?: FieldPathByValue<Values, string>;
}

/** An input that is bound to a form's field. */
export function FormInput<Values extends FieldValues, Output>({
  control,
  name,
  dependentName,
  ...props
}: FormBinding<Values, Output> & InputProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules: { deps: dependentName } });
  return (
    <Input
      ref={ref}
      value={value}
      onChangeText={onChange}
      hasError={fieldState.invalid}
      {...props}
    />
  );
}

type TextFieldProps<Values extends FieldValues, Output> = FormBinding<Values, Output> &
  Omit<FieldProps, 'errorMessage'> &
  Omit<InputProps, 'aria-label'>;

/** A bound input with its label, hint and error. */
export function TextField<Values extends FieldValues, Output>({
  label,
  hint,
  control,
  name,
  ...props
}: TextFieldProps<Values, Output>): ReactNode {
  const { fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <FormInput aria-label={label} control={control} name={name} {...props} />
    </Field>
  );
}

import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { fonts, radius, space, themedSheet, usePalette } from '@/lib/theme';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues, Parsed>
  extends Omit<FieldProps, 'error'>, Omit<TextInputProps, 'value' | 'onChangeText'> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A labelled input bound to one string of a react-hook-form form. */
export function TextField<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>) {
  const { control, name, label, hint, style, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const styles = useSheet();
  const palette = usePalette();
  const error = fieldState.error?.message;
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        placeholderTextColor={palette.secondary}
        style={[styles.input, input.multiline && styles.tall, !!error && styles.refused, style]}
        {...input}
      />
    </Field>
  );
}

const useSheet = themedSheet((palette) => ({
  input: {
    minHeight: 48,
    paddingHorizontal: space.gutter,
    paddingVertical: 11,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: palette.recessed,
    backgroundColor: palette.recessed,
    color: palette.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  tall: { minHeight: 96, textAlignVertical: 'top' },
  refused: { borderColor: palette.danger },
}));

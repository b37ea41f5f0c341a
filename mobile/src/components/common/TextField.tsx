import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { stylesFor, useLook } from '../../styles/look';
import { corners, gaps, typeScale } from '../../styles/tokens';
import { Column } from './Layout';
import { Words } from './Words';

interface TextFieldProps extends TextInputProps {
  label: string;
  problem?: string;
  /** A sheet rises above the keyboard only for its own kind of input. */
  inSheet?: boolean;
}

export function TextField({ label, problem, inSheet, ...input }: TextFieldProps) {
  const styles = useStyles();
  const tones = useLook();
  const Input = inSheet ? BottomSheetTextInput : TextInput;
  return (
    <Column gap="xs">
      <Words kind="supporting" aria-hidden>
        {label}
      </Words>
      <Input
        aria-label={label}
        placeholderTextColor={tones.quiet}
        keyboardAppearance={tones.isDark ? 'dark' : 'light'}
        {...input}
        style={[
          styles.input,
          input.multiline && styles.tall,
          problem !== undefined && styles.wrong,
        ]}
      />
      {problem !== undefined && (
        <Words role="alert" kind="supporting" tone="danger">
          {problem}
        </Words>
      )}
    </Column>
  );
}

/** A text field bound to a react-hook-form control. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: TextFieldProps & { control: Control<Values, unknown, Output>; name: FieldPath<Values> }) {
  const {
    field: { value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      problem={fieldState.error?.message}
      {...rest}
    />
  );
}

const useStyles = stylesFor(tones => ({
  input: {
    ...typeScale.body,
    minHeight: 48,
    padding: gaps.m,
    borderRadius: corners.panel,
    borderWidth: 1,
    borderColor: tones.accent,
    backgroundColor: tones.panel,
    color: tones.text,
  },
  tall: { minHeight: 110, maxHeight: 220, textAlignVertical: 'top' },
  wrong: { borderColor: tones.danger },
}));

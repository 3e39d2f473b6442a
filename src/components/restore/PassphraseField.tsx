import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '../../ui/TextField';

export function PassphraseField(props: TextFieldProps): ReactNode {
  return (
    <TextField secureTextEntry autoCapitalize="none" autoCorrect={false} spellCheck={false} {...props} />
  );
}

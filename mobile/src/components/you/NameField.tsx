import type { useNameForm } from '../../hooks/profile';
import { useAction } from '../../hooks/useAction';
import { FormField } from '../common/TextField';

export function NameField({ form }: { form: ReturnType<typeof useNameForm> }) {
  const { run } = useAction(form.save);
  return (
    <FormField
      control={form.control}
      name="displayName"
      label="Display name"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={() => run()}
    />
  );
}

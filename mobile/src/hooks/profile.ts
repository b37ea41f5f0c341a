import { displayName } from '@amblekin/core/contracts/me';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAccount } from '../context/AccountContext';

const nameForm = z.object({ displayName });

export function useNameForm(initial: string, onSaved: () => unknown) {
  const { profile } = useAccount();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameForm),
    defaultValues: { displayName: initial },
  });
  const submit = handleSubmit(async change => {
    await profile.change(change);
    await onSaved();
  });
  return { control, save: () => submit() };
}

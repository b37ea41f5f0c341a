import { displayName, exportMe } from '@amblekin/core/contracts/me';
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

/** Hands the share sheet one file: the server's records, and the walks on this phone. */
export function useExport() {
  const { backend, walks, device } = useAccount();
  return async () => {
    const everything = { ...(await backend.call(exportMe, {})), walks: await walks.exportAll() };
    await device.sharing.shareJson(JSON.stringify(everything), 'amblekin-export.json');
  };
}

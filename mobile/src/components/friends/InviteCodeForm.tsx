import { getInvite, inviteCode } from '@amblekin/core/contracts/invites';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/useAction';
import { useNavigator } from '../../hooks/useNavigator';
import { problemText } from '../../lib/messages';
import { PillButton } from '../common/Buttons';
import { FormField } from '../common/TextField';

const codeForm = z.object({ code: inviteCode });

/** Takes a friend's or a group's code, and opens that invite. */
export function InviteCodeForm() {
  const { backend } = useAccount();
  const navigation = useNavigator();
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(codeForm),
    defaultValues: { code: '' },
  });

  const open = handleSubmit(async ({ code }) => {
    try {
      await backend.call(getInvite, { params: { code } });
      reset();
      navigation.navigate('Invite', { code });
    } catch (error) {
      setError('code', { message: problemText(error) });
    }
  });
  const { run } = useAction(() => open());

  return (
    <>
      <FormField
        control={control}
        name="code"
        label="Invite code or link"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => run()}
      />
      <PillButton kind="second" label="Open invite" onPress={() => open()} />
    </>
  );
}

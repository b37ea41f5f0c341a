import { groupName, renameGroup, type Group } from '@amblekin/core/contracts/groups';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAction } from '../../hooks/useAction';
import { useChange } from '../../hooks/useChange';
import { PillButton } from '../common/Buttons';
import { Sheet } from '../common/Sheet';
import { FormField } from '../common/TextField';

const renameForm = z.object({ name: groupName });

export function RenameSheet({ group, onClose }: { group: Group; onClose: () => void }) {
  const change = useChange();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(renameForm),
    defaultValues: { name: group.name },
  });
  const save = handleSubmit(body =>
    change(renameGroup, { params: { id: group.id }, body }).then(onClose),
  );
  const { run } = useAction(() => save());
  return (
    <Sheet title="Rename group" onClose={onClose} holdOpen={formState.isDirty}>
      <FormField
        inSheet
        control={control}
        name="name"
        label="Group name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => run()}
      />
      <PillButton label="Save" onPress={() => save()} />
    </Sheet>
  );
}

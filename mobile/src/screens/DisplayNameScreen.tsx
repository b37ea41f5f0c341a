import { PillButton } from '../components/common/Buttons';
import { Page } from '../components/common/Page';
import { Words } from '../components/common/Words';
import { NameField } from '../components/you/NameField';
import { useMe } from '../context/AccountContext';
import { useNameForm } from '../hooks/profile';
import type { ScreenProps } from '../navigation/params';

export function DisplayNameScreen({ navigation }: ScreenProps<'DisplayName'>) {
  const form = useNameForm(useMe().displayName, () => navigation.popTo('YouHome'));
  return (
    <Page title="Your name" footer={<PillButton label="Save" onPress={form.save} />}>
      <NameField form={form} />
      <Words kind="supporting">From 2 to 30 characters. Others see it on boards and walks.</Words>
    </Page>
  );
}

import { feedback, FEEDBACK_MAX, sendFeedback } from '@amblekin/core/contracts/feedback';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { PillButton } from '../components/common/Buttons';
import { Chips } from '../components/common/Chips';
import { Page } from '../components/common/Page';
import { FormField } from '../components/common/TextField';
import { Words } from '../components/common/Words';
import { useAccount } from '../context/AccountContext';
import { toastNews } from '../lib/toast';
import type { ScreenProps } from '../navigation/params';
import { countLabel } from '../utils/labels';

export function FeedbackScreen({ navigation }: ScreenProps<'Feedback'>) {
  const { backend, feedbackDraft } = useAccount();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(feedback),
    defaultValues: feedbackDraft.getState(),
  });
  const [kind, text] = useWatch({ control, name: ['kind', 'text'] });
  useEffect(() => feedbackDraft.setState({ kind, text }), [feedbackDraft, kind, text]);

  const send = handleSubmit(async body => {
    await backend.call(sendFeedback, { body });
    feedbackDraft.setState({ text: '' });
    toastNews('Thank you. Your message was sent.');
    navigation.popTo('YouHome');
  });

  return (
    <Page title="Send feedback" footer={<PillButton label="Send" onPress={() => send()} />}>
      <Chips
        label="Kind of feedback"
        options={{ idea: 'An idea', problem: 'A problem' }}
        chosen={kind}
        onChoose={chosen => setValue('kind', chosen)}
      />
      <FormField
        multiline
        control={control}
        name="text"
        label={kind === 'idea' ? 'What would make Amblekin better?' : 'What went wrong?'}
      />
      <Words kind="caption">
        {countLabel([...text].length)} of {countLabel(FEEDBACK_MAX)} characters. What you write is
        kept here until it is sent.
      </Words>
    </Page>
  );
}

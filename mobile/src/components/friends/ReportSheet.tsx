import { REPORT_NOTE_MAX, reportDetails, sendReport } from '@amblekin/core/contracts/safety';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useAccount } from '../../context/AccountContext';
import { toastNews } from '../../lib/toast';
import { PillButton } from '../common/Buttons';
import { Chips } from '../common/Chips';
import { Sheet } from '../common/Sheet';
import { FormField } from '../common/TextField';
import { Words } from '../common/Words';

const reasons = { spam: 'Spam', abuse: 'Abuse', cheating: 'Cheating', other: 'Other' };

interface ReportSheetProps {
  name: string;
  target: { targetUserId: string } | { groupId: string };
  onClose: () => void;
}

export function ReportSheet({ name, target, onClose }: ReportSheetProps) {
  const { backend } = useAccount();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportDetails),
    defaultValues: { note: '' },
  });
  const { field, fieldState } = useController({ control, name: 'reason' });

  const send = handleSubmit(async details => {
    await backend.call(sendReport, { body: { ...target, ...details } });
    toastNews('Thank you. Your report is with our moderators.');
    onClose();
  });

  return (
    <Sheet title={`Report ${name}`} onClose={onClose} holdOpen={formState.dirtyFields.note}>
      <Words kind="supporting">Only our moderators see a report.</Words>
      <Chips
        label="Reason"
        align="flex-start"
        options={reasons}
        chosen={field.value}
        onChoose={field.onChange}
      />
      {fieldState.error && (
        <Words role="alert" kind="supporting" tone="danger">
          Choose a reason
        </Words>
      )}
      <FormField
        inSheet
        multiline
        control={control}
        name="note"
        label={`Note (optional, up to ${REPORT_NOTE_MAX} characters)`}
      />
      <PillButton label="Send" onPress={() => send()} />
    </Sheet>
  );
}

import { ButtonPair, PillButton } from './Buttons';
import { Sheet, type SheetProps } from './Sheet';
import { Words } from './Words';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The sheet closes once this has worked, and stays if it fails. */
  onConfirm: () => unknown;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps) {
  async function confirm() {
    await onConfirm();
    onClose();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Words>{message}</Words>
      {children}
      <ButtonPair>
        <PillButton kind="outline" label={cancelLabel} onPress={onClose} />
        <PillButton kind={destructive ? 'danger' : 'main'} label={confirmLabel} onPress={confirm} />
      </ButtonPair>
    </Sheet>
  );
}

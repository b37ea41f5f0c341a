import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactNode } from 'react';
import { useLook } from '../../styles/look';
import { TextButton } from '../common/Buttons';
import { Row } from '../common/Layout';
import { Words } from '../common/Words';

interface WalkNoteProps {
  icon: LucideIcon;
  /** For something that could cost the person their walk. */
  urgent?: boolean;
  action?: ComponentProps<typeof TextButton>;
  children: ReactNode;
}

/** One line about the state of a walk, with what can be done about it. */
export function WalkNote({ icon: Icon, urgent, action, children }: WalkNoteProps) {
  const tones = useLook();
  return (
    <Row gap="s" role={urgent ? 'alert' : undefined} style={{ justifyContent: 'center' }}>
      <Icon color={urgent ? tones.danger : tones.accent} size={18} style={{ flexShrink: 0 }} />
      <Words
        kind="supporting"
        tone={urgent ? 'danger' : 'quiet'}
        style={action ? { flex: 1 } : { flexShrink: 1 }}
      >
        {children}
      </Words>
      {action && <TextButton {...action} />}
    </Row>
  );
}

import type { Person } from '@amblekin/core/contracts/fields';
import { use, type ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { PersonSheetContext } from '../../context/PersonSheetContext';
import { gaps } from '../../styles/tokens';
import { Avatar } from '../common/Avatar';
import { Column, Row } from '../common/Layout';
import { Tappable } from '../common/Tappable';
import { Words } from '../common/Words';

interface PersonLineProps {
  person: Person;
  /** The whole line as one sentence, after the name, for a screen reader. */
  spoken?: string;
  leading?: ReactNode;
  /** Under the name. */
  caption?: ReactNode;
  /** Beside the name, or under it when there is no room. */
  value?: ReactNode;
  /** Buttons, which are their own stops. */
  actions?: ReactNode;
}

/** A person wherever they are listed. Tapping someone else opens their sheet. */
export function PersonLine({ person, spoken, leading, caption, value, actions }: PersonLineProps) {
  const isMe = useAccount().userId === person.userId;
  const openSheet = use(PersonSheetContext);
  const name = isMe ? 'You' : person.displayName;
  const label = [name, spoken ?? (typeof caption === 'string' && caption)]
    .filter(Boolean)
    .join(', ');
  // With less room than this, the buttons move to a line of their own.
  const room = { flexGrow: 1, flexShrink: 1, flexBasis: 160 * PixelRatio.getFontScale() };
  const line = (
    <Row gap="s" style={{ paddingVertical: gaps.s, minHeight: 60 }}>
      {leading}
      <Avatar person={person} />
      <Column fill style={{ gap: 2, paddingLeft: gaps.xs }}>
        <Row gap="s" style={{ flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 2 }}>
          <Words kind="strong">{name}</Words>
          {value}
        </Row>
        {typeof caption === 'string' ? <Words kind="caption">{caption}</Words> : caption}
      </Column>
    </Row>
  );
  return (
    <Row style={{ flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 }}>
      {isMe || !openSheet ? (
        <Column accessible role="group" aria-label={label} style={room}>
          {line}
        </Column>
      ) : (
        <Tappable
          label={label}
          accessibilityHint="Friend, report and block options"
          style={room}
          onPress={() => openSheet({ userId: person.userId, displayName: person.displayName })}
        >
          {line}
        </Tappable>
      )}
      {actions && <Row>{actions}</Row>}
    </Row>
  );
}

import type { Person } from '@amblekin/core/contracts/fields';
import type { ReactNode } from 'react';
import { gaps } from '../../styles/tokens';
import { Avatar } from '../common/Avatar';
import { Column } from '../common/Layout';
import { Words } from '../common/Words';

/** One person, large, above the one thing to do about them. */
export function PersonSpotlight({
  person,
  words,
  children,
}: {
  person: Person;
  words: string;
  children: ReactNode;
}) {
  return (
    <Column gap="l" style={{ alignItems: 'center', padding: gaps.xl }}>
      <Avatar person={person} size={96} />
      <Words kind="longTitle" centred style={{ alignSelf: 'stretch' }}>
        {person.displayName}
      </Words>
      <Words tone="quiet" centred>
        {words}
      </Words>
      <Column style={{ alignSelf: 'stretch' }}>{children}</Column>
    </Column>
  );
}

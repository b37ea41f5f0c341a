import { Fragment } from 'react';
import { useMyGroups } from '../../hooks/groups';
import { Loaded } from '../common/Loaded';
import { SectionHeading } from '../common/SectionHeading';
import { MembershipSwitches } from './MembershipSwitches';

export function GroupPrivacy() {
  return (
    <Loaded query={useMyGroups()}>
      {({ groups }) =>
        groups.map(group => (
          <Fragment key={group.id}>
            <SectionHeading
              title={group.name}
              note={group.isPublic ? 'Public group' : 'Private group'}
            />
            <MembershipSwitches group={group} />
          </Fragment>
        ))
      }
    </Loaded>
  );
}

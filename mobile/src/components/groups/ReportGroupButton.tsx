import type { GroupPreview } from '@amblekin/core/contracts/groups';
import { useState } from 'react';
import { TextButton } from '../common/Buttons';
import { ReportSheet } from '../friends/ReportSheet';

export function ReportGroupButton({ group }: { group: GroupPreview }) {
  const [reporting, setReporting] = useState(false);
  return (
    <>
      <TextButton tone="quiet" label="Report this group" onPress={() => setReporting(true)} />
      {reporting && (
        <ReportSheet
          name={group.name}
          target={{ groupId: group.id }}
          onClose={() => setReporting(false)}
        />
      )}
    </>
  );
}

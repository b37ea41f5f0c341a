import type { Group } from '@amblekin/core/contracts/groups';
import { getWeekInLines, type Week } from '@amblekin/core/contracts/weekInLines';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { IconButton, PillButton } from '../components/common/Buttons';
import { Row } from '../components/common/Layout';
import { Loaded } from '../components/common/Loaded';
import { Page } from '../components/common/Page';
import { Words } from '../components/common/Words';
import { EmptyWeek } from '../components/groups/EmptyWeek';
import { InsideGroup } from '../components/groups/InsideGroup';
import { WeekPicture } from '../components/groups/WeekPicture';
import { peopleLabel, weekLabel } from '../components/groups/wording';
import { useGroup } from '../hooks/groups';
import { useNow } from '../hooks/useNow';
import { usePassingQuery } from '../hooks/useServerQuery';
import { useSvgPicture } from '../hooks/useSvgPicture';
import type { ScreenProps } from '../navigation/params';
import { gaps } from '../styles/tokens';
import { pluralLabel } from '../utils/labels';

function DrawnWeek({
  title,
  week: { weekStart, shapes, walkCount },
}: {
  title: string;
  week: Week;
}) {
  const [svgRef, share] = useSvgPicture(`week-in-lines-${weekStart}`);
  const people = new Set(shapes.map(shape => shape.ownerId)).size;
  return (
    <>
      <WeekPicture
        shapes={shapes}
        title={title}
        dates={weekLabel(weekStart, useNow())}
        svgRef={svgRef}
      />
      <Words kind="caption" centred>
        {walkCount > shapes.length && `${shapes.length} of `}
        {pluralLabel(walkCount, 'walk')} by {peopleLabel(people)}. No map, no coordinates.
      </Words>
      <PillButton label="Share picture" onPress={share} />
    </>
  );
}

function Weeks({ group }: { group: Group }) {
  // The weeks that were stepped back from, newest first.
  const [passed, setPassed] = useState<string[]>([]);
  const nowMs = useNow();
  const page = usePassingQuery(getWeekInLines, {
    params: { id: group.id },
    query: { limit: 1, before: passed.at(-1) },
  });
  const week = page.data?.weeks[0];
  return (
    <>
      {week && (
        <Row style={{ marginVertical: -gaps.s }}>
          <IconButton
            repeatable
            icon={ChevronLeft}
            label="Earlier week"
            disabled={page.isPlaceholderData || !page.data?.hasEarlier}
            onPress={() => setPassed([...passed, week.weekStart])}
          />
          <Words kind="strong" centred style={{ flex: 1 }}>
            {weekLabel(week.weekStart, nowMs)}
          </Words>
          <IconButton
            repeatable
            icon={ChevronRight}
            label="Later week"
            disabled={!passed.length}
            onPress={() => setPassed(passed.slice(0, -1))}
          />
        </Row>
      )}
      <Loaded query={page}>
        {() =>
          week?.shapes.length ? (
            <DrawnWeek key={week.weekStart} title={group.name} week={week} />
          ) : (
            <EmptyWeek group={group} week={week} />
          )
        }
      </Loaded>
    </>
  );
}

export function WeekInLinesScreen({ route }: ScreenProps<'WeekInLines'>) {
  return (
    <Page title="Week in lines">
      <InsideGroup query={useGroup(route.params.groupId)}>
        {({ group }) => <Weeks key={group.id} group={group} />}
      </InsideGroup>
    </Page>
  );
}

import type { Person } from '@amblekin/core/contracts/fields';
import type { LiveBoard } from '@amblekin/core/contracts/rankings';
import { deviceDate } from '@amblekin/core/rules/days';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { useUnits } from '../../context/ServicesContext';
import { useNow } from '../../hooks/useNow';
import { stylesFor } from '../../styles/look';
import { corners, gaps } from '../../styles/tokens';
import { agoLabel, countLabel, distanceLabel, pluralLabel, weekdayLabel } from '../../utils/labels';
import { CountUp } from '../common/CountUp';
import { Words } from '../common/Words';
import { JoinButton } from './JoinButton';
import { LiveCaption } from './LiveCaption';
import { PersonLine } from './PersonLine';
import { walkTimeLabel } from './walkSoFar';

/** Someone off the board has only a name, and perhaps a walk. */
export type AnyRow = Person & Partial<LiveBoard['rows'][number]>;

interface BoardLineProps {
  row: AnyRow;
  withDistance?: boolean;
}

function Line({ row, withDistance }: BoardLineProps) {
  const styles = useStyles();
  const isMe = useAccount().userId === row.userId;
  const [nowMs, units] = [useNow(), useUnits()];
  const { walk, rank, steps } = row;
  const notes = [
    withDistance && row.distanceM !== undefined && distanceLabel(row.distanceM, units),
    row.flagged && 'Flagged',
    row.hourly && 'Hourly',
    row.date &&
      row.date !== deviceDate(nowMs) &&
      `${weekdayLabel(row.date)}${isMe ? '' : ' there'}`,
    row.updatedAt ? `updated ${agoLabel(row.updatedAt, nowMs)}` : 'No steps shared lately',
  ].filter(Boolean);

  return (
    <View style={[styles.line, isMe ? styles.mine : styles.theirs]}>
      <PersonLine
        person={row}
        spoken={[
          rank && `rank ${rank}`,
          steps !== undefined && pluralLabel(steps, 'step'),
          walk && `walking now, ${walkTimeLabel(walk)}`,
          ...notes,
        ]
          .filter(Boolean)
          .join(', ')}
        leading={
          rank !== undefined && (
            <Words kind="count" tone="quiet" centred style={styles.rank}>
              {countLabel(rank)}
            </Words>
          )
        }
        value={steps !== undefined && <CountUp key={row.userId} kind="count" value={steps} />}
        caption={
          <>
            {walk && <LiveCaption words={walkTimeLabel(walk)} />}
            <Words kind="caption">{notes.join(' · ')}</Words>
          </>
        }
        actions={
          row.liveSessionId && !isMe ? (
            <JoinButton person={row} sessionId={row.liveSessionId} />
          ) : undefined
        }
      />
    </View>
  );
}

/** One row of any board. It redraws only when its own row object changes. */
export const BoardLine = memo(Line);

const useStyles = stylesFor(tones => ({
  line: { paddingLeft: gaps.xs, paddingRight: gaps.m },
  theirs: {
    marginHorizontal: 1,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: tones.divider,
  },
  mine: {
    borderWidth: 1,
    borderRadius: corners.panel,
    borderColor: tones.main,
    backgroundColor: tones.highlight,
  },
  rank: { minWidth: 24 },
}));

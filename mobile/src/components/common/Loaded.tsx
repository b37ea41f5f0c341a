import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '../../context/AccountContext';
import { useDevice } from '../../context/ServicesContext';
import type { DeviceClock } from '../../device/system';
import { useNow } from '../../hooks/useNow';
import { isFinalRefusal, Unreachable } from '../../lib/api';
import { problemText } from '../../lib/messages';
import { stylesFor, useLook } from '../../styles/look';
import { corners, gaps } from '../../styles/tokens';
import { momentLabel } from '../../utils/labels';
import { Row } from './Layout';
import { NothingYet } from './NothingYet';
import { Words } from './Words';

interface Answer<Data> {
  data: Data | undefined;
  error: unknown;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

export function Waiting() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={useLook().accent}
      style={{ padding: gaps.xxl }}
    />
  );
}

/** Shows server data once there is some: until then a spinner, or what went wrong with Retry. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Answer<Data>;
  children: (data: Data) => ReactNode;
}) {
  // What the server now refuses must not linger from the cache.
  if (query.data !== undefined && !isFinalRefusal(query.error)) return children(query.data);
  if (!query.error) return <Waiting />;
  return (
    <NothingYet
      title={query.error instanceof Unreachable ? 'No connection' : 'That didn’t load'}
      hint={problemText(query.error)}
      action={{ label: 'Retry', onPress: () => query.refetch() }}
    />
  );
}

// react-query stamps its answers by the engine's clock, not the one that was handed in.
const byClock = (clock: DeviceClock, stampMs: number) => clock.now() - (Date.now() - stampMs);

/** Sits above saved data for as long as it cannot be refreshed. */
export function OfflineNote({ query }: { query: Answer<unknown> }) {
  const styles = useStyles();
  const { quiet } = useLook();
  const nowMs = useNow();
  const { clock } = useDevice();
  const offline = useStore(useAccount().connection.state, state => state.offline);
  if (query.data === undefined || isFinalRefusal(query.error) || (!offline && !query.error))
    return null;
  return (
    <Row gap="s" role="status" accessible style={styles.note}>
      <CloudOff color={quiet} size={16} />
      <Words kind="supporting" style={styles.words}>
        Offline, last updated {momentLabel(byClock(clock, query.dataUpdatedAt), nowMs)}
      </Words>
    </Row>
  );
}

const useStyles = stylesFor(tones => ({
  note: {
    justifyContent: 'center',
    padding: gaps.s,
    borderRadius: corners.panel,
    borderWidth: 1,
    borderColor: tones.divider,
    backgroundColor: tones.panel,
  },
  words: { flexShrink: 1 },
}));

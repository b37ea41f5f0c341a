import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { corners, gaps } from '../../styles/tokens';
import { Column } from '../common/Layout';
import { Panel } from '../common/Panel';
import { JourneyMap } from './JourneyMap';

/** A panel with a journey's map from edge to edge, and words under it. */
export function MapPanel({
  children,
  ...map
}: ComponentProps<typeof JourneyMap> & { children: ReactNode }) {
  return (
    <Panel style={{ padding: 0 }}>
      <View style={{ borderRadius: corners.panel, overflow: 'hidden' }}>
        <JourneyMap {...map} />
        <Column gap="s" style={{ padding: gaps.l }}>
          {children}
        </Column>
      </View>
    </Panel>
  );
}

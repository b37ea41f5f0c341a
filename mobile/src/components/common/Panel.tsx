import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { stylesFor } from '../../styles/look';
import { corners, gaps } from '../../styles/tokens';
import { Tappable } from './Tappable';

export function Panel({ edged, style, ...rest }: ViewProps & { edged?: boolean }) {
  const styles = useStyles();
  return <View {...rest} style={[styles.panel, edged && styles.edged, style]} />;
}

/** A panel of rows with a hairline between each two. */
export function RowsPanel({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Panel style={styles.rows}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Hairline />}
          {child}
        </Fragment>
      ))}
    </Panel>
  );
}

/** A turquoise-edged panel, all of which opens something. */
export function Tile(props: { label: string; onPress: () => unknown; children: ReactNode }) {
  const styles = useStyles();
  return <Tappable {...props} style={[styles.panel, styles.edged]} />;
}

export function Hairline() {
  return <View style={useStyles().hairline} />;
}

const useStyles = stylesFor(tones => ({
  panel: {
    backgroundColor: tones.panel,
    borderRadius: corners.panel,
    padding: gaps.panel,
    gap: gaps.m,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.1)',
  },
  edged: {
    borderWidth: 1,
    borderColor: tones.main,
    padding: gaps.m,
    gap: gaps.s,
    boxShadow: 'none',
  },
  rows: { paddingVertical: gaps.xs, paddingHorizontal: gaps.l, gap: 0 },
  hairline: { height: StyleSheet.hairlineWidth, backgroundColor: tones.divider },
}));

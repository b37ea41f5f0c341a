import type { ArtStyle } from '@amblekin/core/contracts/shapes';
import { exampleShape } from '@amblekin/core/rules/exampleShape';
import type { ShapePoint } from '@amblekin/core/rules/routeArt';
import { useAccount, useMe } from '../../context/AccountContext';
import { useAction } from '../../hooks/useAction';
import { MOTION_MS } from '../../styles/tokens';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Words } from '../common/Words';
import { RouteArt } from './RouteArt';

export function useDisguiseWords() {
  const { hideStartAndFinish } = useMe();
  return `Others see the line alone, turned to a random angle${hideStartAndFinish ? ' and with its ends trimmed' : ''}: no map, no coordinates.`;
}

interface ShapeSharingSheetProps {
  /** The shape about to be shared. Without one, the sheet shows an example. */
  points?: ShapePoint[];
  artStyle?: ArtStyle;
  onTurnedOn?: () => unknown;
  /** Called after either answer. */
  onClose: () => void;
}

/** Asks to turn route-shape sharing on, showing what others would see. */
export function ShapeSharingSheet({
  points,
  artStyle = 'night',
  onTurnedOn,
  onClose,
}: ShapeSharingSheetProps) {
  const { profile } = useAccount();
  const next = useAction(() => onTurnedOn?.());

  async function turnOn() {
    await profile.change({ shareRouteShape: true });
    next.run();
  }

  return (
    <ConfirmSheet
      title="Share route shapes?"
      message={useDisguiseWords()}
      cancelLabel="Not now"
      confirmLabel="Turn on"
      onConfirm={turnOn}
      onClose={onClose}
    >
      <RouteArt
        points={points ?? exampleShape}
        artStyle={artStyle}
        label={points ? 'The shape that others would see' : 'An example of a shared shape'}
        maxSide={200}
        delayMs={MOTION_MS}
      />
      <Words kind="supporting">
        Shapes go to friends you walk with, your groups’ week in lines and anyone with your link.
        Someone who knows the streets may recognise one. You can turn this off in Privacy & sharing.
      </Words>
    </ConfirmSheet>
  );
}

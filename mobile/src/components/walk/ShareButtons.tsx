import type { ArtStyle } from '@amblekin/core/contracts/shapes';
import type { ShapePoint } from '@amblekin/core/rules/routeArt';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useAccount, useMe } from '../../context/AccountContext';
import { useSvgPicture } from '../../hooks/useSvgPicture';
import type { FinishedWalk } from '../../offline/storedWalk';
import { IconButton, PillButton } from '../common/Buttons';
import { Sheet } from '../common/Sheet';
import { Words } from '../common/Words';
import { RouteArt } from './RouteArt';
import { ShapeSharingSheet, useDisguiseWords } from './ShapeSharingSheet';

export function ShareLinkButton({ walk }: { walk: FinishedWalk }) {
  const { walks, device } = useAccount();
  const { shareRouteShape } = useMe();
  const [preview, setPreview] = useState<ShapePoint[]>();
  const share = async () =>
    device.sharing.shareLink(await walks.shapes.linkTo(walk), 'I drew this on a walk.');
  return (
    <>
      <PillButton
        label="Share link"
        onPress={shareRouteShape ? share : () => walks.shapes.preview(walk).then(setPreview)}
      />
      {preview && (
        <ShapeSharingSheet
          points={preview}
          artStyle={walk.artStyle}
          onTurnedOn={share}
          onClose={() => setPreview(undefined)}
        />
      )}
    </>
  );
}

interface PictureSheetProps {
  points: ShapePoint[];
  artStyle: ArtStyle;
  onClose: () => void;
}

function PictureSheet({ onClose, ...art }: PictureSheetProps) {
  const [svgRef, share] = useSvgPicture('Amblekin walk');
  return (
    <Sheet title="Share a picture" onClose={onClose}>
      <RouteArt {...art} svgRef={svgRef} label="The picture that will be shared" />
      <Words kind="supporting">{useDisguiseWords()}</Words>
      <PillButton label="Share or save" onPress={share} />
    </Sheet>
  );
}

/** A picture is made on the phone, so it needs neither a connection nor shape sharing. */
export function SharePictureButton({ walk }: { walk: FinishedWalk }) {
  const { shapes } = useAccount().walks;
  const [points, setPoints] = useState<ShapePoint[]>();
  return (
    <>
      <IconButton
        icon={Share}
        label="Share a picture"
        onPress={() => shapes.preview(walk).then(setPoints)}
      />
      {points && (
        <PictureSheet
          points={points}
          artStyle={walk.artStyle}
          onClose={() => setPoints(undefined)}
        />
      )}
    </>
  );
}

import type { PastPartner } from '@amblekin/core/contracts/shapes';
import { colourIndexOf } from '@amblekin/core/rules/palette';
import type { ShapePoint } from '@amblekin/core/rules/routeArt';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useAccount, useMe } from '../../context/AccountContext';
import { usePastPartners } from '../../hooks/walks';
import type { FinishedWalk } from '../../offline/storedWalk';
import { useLook } from '../../styles/look';
import { PersonLine } from '../boards/PersonLine';
import { PillButton } from '../common/Buttons';
import { RowsPanel } from '../common/Panel';
import { SectionHeading } from '../common/SectionHeading';
import { ShapeDrawing } from './ShapeDrawing';
import { ShapeSharingSheet } from './ShapeSharingSheet';
import { WalkNote } from './WalkNote';

function PartnerAndShape({ partner }: { partner: PastPartner }) {
  const tones = useLook();
  const { points, userId, displayName } = partner;
  const drawing = points && (
    <ShapeDrawing
      points={points}
      label={`The shape of ${displayName}’s walk`}
      colour={tones.people[colourIndexOf(userId)] ?? tones.accent}
      size={96}
      lineWidth={36}
    />
  );
  return (
    <PersonLine
      person={partner}
      caption={points ? 'Drew this line' : 'No shape shared'}
      actions={drawing}
    />
  );
}

/** Who shared the walk, what they drew, and the offer to show them one's own shape. */
export function PastPartners({ walk }: { walk: FinishedWalk }) {
  const { shapes } = useAccount().walks;
  const { shareRouteShape } = useMe();
  const { data, error, refetch } = usePastPartners(walk);
  const [preview, setPreview] = useState<ShapePoint[]>();

  if (error) {
    return (
      <WalkNote icon={CloudOff} action={{ label: 'Retry', onPress: () => refetch() }}>
        You had company on this walk. Their names and shapes need a connection.
      </WalkNote>
    );
  }
  if (!data?.partners.length) return null;
  return (
    <>
      <SectionHeading title="Walked with" />
      <RowsPanel>
        {data.partners.map(partner => (
          <PartnerAndShape key={partner.userId} partner={partner} />
        ))}
      </RowsPanel>
      {!shareRouteShape && !walk.isPrivate && walk.thumbnail && (
        <PillButton
          kind="outline"
          label="Share your shape with them"
          onPress={() => shapes.preview(walk).then(setPreview)}
        />
      )}
      {preview && (
        <ShapeSharingSheet
          points={preview}
          artStyle={walk.artStyle}
          onTurnedOn={() => shapes.offer(walk)}
          onClose={() => setPreview(undefined)}
        />
      )}
    </>
  );
}

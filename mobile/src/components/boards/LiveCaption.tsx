import { useLook } from '../../styles/look';
import { Row } from '../common/Layout';
import { Words } from '../common/Words';

const BADGE = {
  fontSize: 11,
  fontWeight: '700',
  paddingHorizontal: 6,
  paddingVertical: 1,
  borderRadius: 8,
  overflow: 'hidden',
} as const;

export function LiveCaption({ words }: { words: string }) {
  return (
    <Row gap="xs" style={{ flexWrap: 'wrap', rowGap: 2 }}>
      <Words tone="onLive" style={[BADGE, { backgroundColor: useLook().live }]}>
        LIVE
      </Words>
      <Words kind="caption" style={{ flexShrink: 1 }}>
        {words}
      </Words>
    </Row>
  );
}

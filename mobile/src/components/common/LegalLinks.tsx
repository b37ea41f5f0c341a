import { useServices } from '../../context/ServicesContext';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Words } from './Words';

export function LegalLinks() {
  const { device, serverUrl } = useServices();
  return (
    <Row gap="l" style={{ justifyContent: 'center' }}>
      {['Privacy', 'Terms'].map(name => (
        <Tappable
          key={name}
          role="link"
          label={name}
          onPress={() => device.shell.openUrl(`${serverUrl}/${name.toLowerCase()}`)}
        >
          <Words
            kind="supporting"
            tone="accent"
            centred
            style={{ textDecorationLine: 'underline' }}
          >
            {name}
          </Words>
        </Tappable>
      ))}
    </Row>
  );
}

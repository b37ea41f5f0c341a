import './desk.css';
import { createRoot } from 'react-dom/client';
import { TEST_LOGINS } from '../../testLogins';
import { ClockControls } from './ClockControls';
import { Station } from './Station';

createRoot(document.getElementById('desk') as HTMLElement).render(
  <>
    <header>
      <h1>Amblekin</h1>
      <p>
        Two phones run the real app against the real server. Sign in as <b>{TEST_LOGINS[0]}</b> on
        one and <b>{TEST_LOGINS[1]}</b> on the other, start a walk on the first, and join it from
        Friends on the second.
      </p>
      <ClockControls />
    </header>
    <main>
      <Station side="left" />
      <Station side="right" />
    </main>
  </>,
);

import type { AppleSignIn } from '../../../mobile/src/device/signIn';
import type { Api } from '../../../mobile/src/lib/api';
import { TEST_LOGINS, testCredential } from '../../testLogins';
import { systemDialog } from './systemDialog';

const SOMEONE_ELSE = 'Use this name';

export const appleStandIn = (api: Api): AppleSignIn => ({
  async request() {
    const { choice, fields } = await systemDialog(
      'Test login',
      <>
        <p>Type any name to start as a new person, or pick one of two friends.</p>
        <input name="name" aria-label="Test login name" placeholder="Robin" autoComplete="off" />
      </>,
      [SOMEONE_ELSE, ...TEST_LOGINS, 'Cancel'],
    );
    if (TEST_LOGINS.includes(choice)) return testCredential(api, choice);
    return choice === SOMEONE_ELSE
      ? testCredential(api, (fields.get('name') as string).trim() || 'Robin')
      : null;
  },
  Button: ({ onDark, onPress }) => (
    <button className={onDark ? 'apple-button on-dark' : 'apple-button'} onClick={onPress}>
      Sign in with Apple
    </button>
  ),
});

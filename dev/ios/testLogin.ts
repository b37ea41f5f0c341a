import { Alert } from 'react-native';
import type { Api } from '../../mobile/src/lib/api';
import { TEST_LOGINS, testCredential } from '../testLogins';

/** Takes the place of Apple's sheet. */
export async function askForTestLogin(api: Api) {
  const name = await new Promise<string | undefined>(resolve =>
    Alert.prompt(
      'Test login',
      `${TEST_LOGINS.join(' and ')} are friends. Any other name is a new person.`,
      [
        { text: 'Cancel', style: 'cancel', onPress: () => resolve(undefined) },
        { text: 'Sign in', onPress: (typed?: string) => resolve(typed) },
      ],
      'plain-text',
      TEST_LOGINS[0],
    ),
  );
  return name?.trim() ? testCredential(api, name) : null;
}

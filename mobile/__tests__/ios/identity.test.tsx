import { fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';
import { iosAddressBook } from '../../src/device/ios/contacts';
import { iosKeychain } from '../../src/device/ios/keychain';
import { iosSignIn } from '../../src/device/ios/signIn';

const nativeError = code => Object.assign(new Error(code), { code });

describe('Sign in with Apple', () => {
  const AppleButton = Object.assign(props => <Pressable role="button" {...props} />, {
    Type: { SIGN_IN: 'SignIn' },
    Style: { WHITE: 'White', BLACK: 'Black' },
  });
  const signIn = (performRequest?) =>
    iosSignIn({
      AppleButton,
      appleAuth: { performRequest, Operation: { LOGIN: 1 }, Scope: { EMAIL: 0, FULL_NAME: 1 } },
    });
  const proof = { identityToken: 'token', nonce: 'raw', authorizationCode: 'code' };

  test('gives the raw nonce, and the name only when Apple does', async () => {
    const performRequest = jest
      .fn()
      .mockResolvedValueOnce({ ...proof, email: 'a@example.com', fullName: { givenName: 'Ada' } })
      .mockResolvedValueOnce({ ...proof, email: null, fullName: null });
    expect(await signIn(performRequest).request()).toEqual({ ...proof, givenName: 'Ada' });
    expect(await signIn(performRequest).request()).toEqual({ ...proof, givenName: null });
    expect(performRequest).toHaveBeenCalledWith({ requestedOperation: 1, requestedScopes: [1, 0] });
  });

  test('cancelling is no failure, but anything else is', async () => {
    expect(await signIn(() => Promise.reject(nativeError('1001'))).request()).toBeNull();
    await expect(signIn(() => Promise.reject(nativeError('1000'))).request()).rejects.toThrow(
      '1000',
    );
    await expect(signIn(async () => ({ ...proof, identityToken: null })).request()).rejects.toThrow(
      'no identity token',
    );
  });

  test('the button has a size, and stands out from a dark page', () => {
    const { Button } = signIn();
    const onPress = jest.fn();
    render(<Button onDark onPress={onPress} />);
    fireEvent.press(screen.getByRole('button'));
    expect(onPress).toHaveBeenCalled();
    expect(screen.getByRole('button')).toHaveStyle({ height: 50 });
    expect(screen.getByRole('button')).toHaveProp('buttonStyle', 'White');
  });
});

describe('the keychain', () => {
  function fakeKeychain() {
    const phone = { locked: false, items: new Map() };
    const unlocked =
      work =>
      async (...given) => {
        if (phone.locked) throw nativeError('E_AUTH_INTERACTION_NOT_ALLOWED');
        return work(...given);
      };
    const keychain = iosKeychain({
      ACCESSIBLE: {
        AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      },
      getGenericPassword: unlocked(({ service }) => phone.items.get(service) ?? false),
      setGenericPassword: unlocked((username, password, { service, accessible }) =>
        phone.items.set(service, { username, password, accessible }),
      ),
      resetGenericPassword: unlocked(({ service }) => phone.items.delete(service)),
    });
    return { phone, keychain };
  }

  test('keeps the token on this device, readable in the background', async () => {
    const { phone, keychain } = fakeKeychain();
    await keychain.write('secret');
    expect(await keychain.read()).toBe('secret');
    expect([...phone.items.values()]).toMatchObject([
      { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    ]);
    await keychain.clear();
    expect(await keychain.read()).toBeNull();
  });

  test('locked is not the same as empty', async () => {
    const { phone, keychain } = fakeKeychain();
    phone.locked = true;
    await expect(keychain.read()).rejects.toThrow();
  });
});

test.each([
  ['authorized', ['Ada@Example.com', 'ada@work.example']],
  ['limited', ['Ada@Example.com', 'ada@work.example']],
  ['denied', 'denied'],
  ['undefined', 'denied'],
])('contacts with access %s give %j', async (access, expected) => {
  const addressBook = iosAddressBook({
    checkPermission: () => new Promise(() => {}),
    requestPermission: async () => access,
    getAllWithoutPhotos: async () => [
      { emailAddresses: [] },
      {
        emailAddresses: [
          { label: 'home', email: 'Ada@Example.com' },
          { label: 'work', email: 'ada@work.example' },
        ],
      },
    ],
  });
  expect(await addressBook.emails()).toEqual(expected);
});

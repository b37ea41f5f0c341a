import type * as Library from '@invertase/react-native-apple-authentication';
import { View } from 'react-native';
import type { AppleSignIn } from '../signIn';

const CANCELLED = '1001';
// The native button has no size of its own.
const SIZE = { width: '100%', height: 50 } as const;

export const iosSignIn = ({
  appleAuth,
  AppleButton,
}: Pick<typeof Library, 'appleAuth' | 'AppleButton'>): AppleSignIn => ({
  async request() {
    try {
      const { identityToken, nonce, authorizationCode, fullName } = await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
      });
      if (!identityToken) throw new Error('Apple gave no identity token');
      return { identityToken, nonce, authorizationCode, givenName: fullName?.givenName ?? null };
    } catch (error) {
      if ((error as { code?: string }).code === CANCELLED) return null;
      throw error;
    }
  },
  Button: ({ onDark, onPress }) => (
    <View style={SIZE}>
      <AppleButton
        buttonType={AppleButton.Type.SIGN_IN}
        buttonStyle={onDark ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
        cornerRadius={SIZE.height / 2}
        style={SIZE}
        onPress={onPress}
      />
    </View>
  ),
});

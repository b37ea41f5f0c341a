import type { ComponentType } from 'react';

export interface AppleCredential {
  identityToken: string;
  nonce: string;
  authorizationCode: string | null;
  /** Apple gives it on the first sign-in only. */
  givenName: string | null;
}

export interface AppleSignIn {
  /** Null when the person cancels. */
  request(): Promise<AppleCredential | null>;
  Button: ComponentType<{ onDark: boolean; onPress: () => void }>;
}

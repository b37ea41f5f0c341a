/** Every screen draws its own title, in the app's face. */
export const stackOptions = { headerShown: false };

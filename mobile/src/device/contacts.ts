export interface AddressBook {
  /** Prompts if it may. Every email address that the person lets the app see, as it was typed. */
  emails(): Promise<string[] | 'denied'>;
}

import type Contacts from 'react-native-contacts';
import type { AddressBook } from '../contacts';

export const iosAddressBook = (contacts: typeof Contacts): AddressBook => ({
  async emails() {
    // Not checkPermission, which never settles on iOS 18 while access is undecided or limited.
    const access = await contacts.requestPermission();
    if (access !== 'authorized' && access !== 'limited') return 'denied';
    return (await contacts.getAllWithoutPhotos()).flatMap(contact =>
      contact.emailAddresses.map(entry => entry.email),
    );
  },
});

import type { AddressBook } from '../../../mobile/src/device/contacts';
import type { Notifier } from '../../../mobile/src/device/notifier';
import type { AppShell, Network, Region } from '../../../mobile/src/device/system';
import { clockMoved } from './clock';
import { hardware, onSwitch } from './hardware';
import { signal } from './signal';
import { askPermission, systemDialog } from './systemDialog';

export const linkOpened = signal<[url: string]>();
export const bannerTapped = signal<[path: string]>();
const frontChanged = signal<[inFront: boolean]>();

/** As when the person comes back to the app from Settings, or after some time away. */
export const returnToApp = () => void frontChanged.emit(!hardware.getState().locked);
onSwitch('locked', returnToApp);
clockMoved.listen(returnToApp);

async function openSystemApp(name: string) {
  await systemDialog(
    name,
    'An iPhone opens this app now. Here, permissions are set beside the phone.',
    ['Back to Amblekin'],
  );
  returnToApp();
}

export const shell: AppShell = {
  isInFront: () => !hardware.getState().locked,
  onFrontChange: frontChanged.listen,
  onLink: linkOpened.listen,
  openSettings: () => openSystemApp('Settings'),
  openUrl: url =>
    url.startsWith('x-apple-health')
      ? openSystemApp('Health')
      : Promise.resolve(void window.open(url, '_blank', 'noopener')),
};

export const network: Network = {
  onChange(listener) {
    if (hardware.getState().airplane) listener(false);
    return onSwitch('airplane', on => listener(!on));
  },
};

export const region: Region = {
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  usesMetric: () => navigator.language !== 'en-US',
};

export const addressBook: AddressBook = {
  emails: async () =>
    (await askPermission('contacts')) === 'granted' ? hardware.getState().emails : 'denied',
};

export const notifier: Notifier = {
  access: () => Promise.resolve(hardware.getState().notifications),
  requestAccess: () => askPermission('notifications'),
  show(banner) {
    const { notifications, banners } = hardware.getState();
    if (notifications === 'granted')
      hardware.setState({ banners: [...banners.filter(shown => shown.id !== banner.id), banner] });
    return Promise.resolve();
  },
  onTap: bannerTapped.listen,
  clearAll: () => Promise.resolve(void hardware.setState({ banners: [] })),
};

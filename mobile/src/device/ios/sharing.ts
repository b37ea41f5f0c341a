import type Clipboard from '@react-native-clipboard/clipboard';
import { encode } from 'js-base64';
import type Share from 'react-native-share';
import type { ShareOptions } from 'react-native-share';
import type { Sharing } from '../sharing';

export function iosSharing(share: typeof Share, clipboard: typeof Clipboard): Sharing {
  async function open(options: ShareOptions) {
    await share.open({ ...options, failOnCancel: false });
  }
  // The library writes a file of exactly this name, and iOS tells its type by the ending.
  const openFile = (type: string, base64: string, name: string, ending: string) =>
    open({
      url: `data:${type};base64,${base64}`,
      filename: (name.endsWith(ending) ? name : name + ending).replaceAll('/', '-'),
    });
  return {
    shareLink: (url, message) => open({ url, message }),
    sharePicture: (pngBase64, name) => openFile('image/png', pngBase64, name, '.png'),
    shareJson: (json, name) => openFile('application/json', encode(json), name, '.json'),
    copy: text => clipboard.setString(text),
  };
}

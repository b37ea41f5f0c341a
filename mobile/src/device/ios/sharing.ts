import type Clipboard from '@react-native-clipboard/clipboard';
import { encode } from 'js-base64';
import type Share from 'react-native-share';
import type { ShareOptions } from 'react-native-share';
import type { Sharing } from '../sharing';

export function iosSharing(share: typeof Share, clipboard: typeof Clipboard): Sharing {
  async function open(options: ShareOptions) {
    await share.open({ ...options, failOnCancel: false });
  }
  return {
    shareLink: (url, message) => open({ url, message }),
    sharePicture: (pngBase64, filename) =>
      open({ url: `data:image/png;base64,${pngBase64}`, filename }),
    shareJson: (json, filename) =>
      open({ url: `data:application/json;base64,${encode(json)}`, filename }),
    copy: text => clipboard.setString(text),
  };
}

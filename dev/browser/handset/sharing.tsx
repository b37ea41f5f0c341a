import type { ReactNode } from 'react';
import type { Sharing } from '../../../mobile/src/device/sharing';
import { hardware, type Hardware } from './hardware';
import { systemDialog } from './systemDialog';

const record = (item: Hardware['shared'][number]) =>
  hardware.setState(({ shared }) => ({ shared: [...shared.slice(-9), item] }));

async function shareSheet(item: Hardware['shared'][number], preview: ReactNode) {
  record(item);
  await systemDialog('Share sheet', preview, ['Done']);
}

export const sharing: Sharing = {
  shareLink: (url, message) =>
    shareSheet(
      { kind: 'link', text: url },
      <p>
        {message}{' '}
        <a href={url} target="_blank" rel="noreferrer">
          {url}
        </a>
      </p>,
    ),
  sharePicture: (png, fileName) =>
    shareSheet(
      { kind: 'picture', text: fileName },
      <img src={`data:image/png;base64,${png}`} alt="The shared picture" />,
    ),
  shareJson: (json, fileName) =>
    shareSheet(
      { kind: 'file', text: fileName },
      <a href={URL.createObjectURL(new Blob([json]))} download={fileName}>
        {fileName}
      </a>,
    ),
  copy(text) {
    record({ kind: 'copied', text });
    navigator.clipboard.writeText(text).catch(() => {});
  },
};

import { base64 } from '@scure/base';
import { getDocumentAsync } from 'expo-document-picker';

import type { FilesGateway } from '../../src/gateways/files';

export const browserFiles: FilesGateway = {
  async pickFile(mimeTypes) {
    const file = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0]?.file;
    if (!file) return null;
    const readBase64 = async () => base64.encode(new Uint8Array(await file.arrayBuffer()));
    return { name: file.name, byteCount: file.size, readBase64 };
  },

  async shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
  },
};

import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PickedFile {
  name: string;
  byteCount: number;
  /** Can be called once. */
  readBase64(): Promise<string>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FilesGateway {
  /** Returns null if the user cancels. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
  /** Writes the file as UTF-8 and opens the system share sheet. */
  shareFile(file: TextFile): Promise<void>;
}

export const nativeFiles: FilesGateway = {
  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBase64: () => readAndDeleteCopy(file) };
  },

  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    // Bytes, because iOS may drop a leading byte order mark when it converts a string.
    file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, { mimeType });
  },
};

/** The picker's copy in the cache holds personal data, which should not outlive its use. */
async function readAndDeleteCopy(file: File): Promise<string> {
  const contentBase64 = await file.base64();
  file.delete();
  return contentBase64;
}

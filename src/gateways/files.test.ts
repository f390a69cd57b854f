import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { name: 'log.csv', mimeType: 'text/csv', text: '\uFEFFé' };

function mockFile() {
  const file = {
    size: 3,
    base64: async () => 'YSxi',
    create: jest.fn(),
    write: jest.fn(),
    delete: jest.fn(),
  };
  File.mockImplementation((...pathParts) => ({ ...file, uri: pathParts.join('/') }));
  return file;
}

function pickCsvFile() {
  const assets = [{ name: 'Membros.csv', uri: 'file:///cache/1b9d.csv' }];
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });
  return nativeFiles.pickFile(['*/*']);
}

describe('pickFile', () => {
  it("returns the file's original name, size and content", async () => {
    mockFile();

    const { name, byteCount, readBase64 } = await pickCsvFile();

    expect([name, byteCount, await readBase64()]).toEqual(['Membros.csv', 3, 'YSxi']);
  });

  it('deletes the cached copy after reading it', async () => {
    const file = mockFile();

    await (await pickCsvFile()).readBase64();

    expect(file.delete).toHaveBeenCalledTimes(1);
  });

  it('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await nativeFiles.pickFile(['*/*'])).toBeNull();
  });
});

describe('shareFile', () => {
  it('writes UTF-8 bytes that keep the byte order mark', async () => {
    const file = mockFile();

    await nativeFiles.shareFile(CSV_FILE);

    expect([...file.write.mock.lastCall[0]]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
  });

  it('replaces an earlier file of the same name', async () => {
    const file = mockFile();

    await nativeFiles.shareFile(CSV_FILE);

    expect(file.create).toHaveBeenCalledWith({ overwrite: true });
  });

  it('opens the share sheet with the name and type of the file', async () => {
    mockFile();

    await nativeFiles.shareFile(CSV_FILE);

    expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/log.csv', { mimeType: 'text/csv' });
  });
});

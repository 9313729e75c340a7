import { getDocumentAsync } from 'expo-document-picker';
import { createDeviceDocumentPicker } from './deviceDocumentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const picker = createDeviceDocumentPicker();

it.each([2048, null])('returns a document whose provider reports the size %s', async (size) => {
  const uri = 'content://com.android.providers.downloads.documents/document/msf%3A42';
  const asset = {
    uri,
    name: 'Run.FIT',
    size,
    mimeType: 'application/octet-stream',
    lastModified: 0,
  };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  const documents = await picker.pickDocuments({ allowsMultiple: true });

  expect(documents).toEqual([{ uri, name: 'Run.FIT', byteCount: size }]);
});

it('returns no documents when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.pickDocuments({ allowsMultiple: false })).toEqual([]);
});

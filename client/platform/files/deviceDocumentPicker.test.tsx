import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createDeviceDocumentPicker } from './deviceDocumentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const picker = createDeviceDocumentPicker();

async function pickFile(size) {
  const source = new File(Paths.document, 'Run.FIT');
  source.write('fit');
  const asset = {
    uri: source.uri,
    name: 'Run.FIT',
    size,
    mimeType: 'application/octet-stream',
    lastModified: 0,
  };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  const [document] = await picker.pickDocuments({ allowsMultiple: true });
  return { source, document };
}

it.each([2048, null])('returns a document whose provider reports the size %s', async (size) => {
  const { document } = await pickFile(size);

  expect(document).toMatchObject({ name: 'Run.FIT', byteCount: size });
  expect(await new File(document.uri).text()).toBe('fit');
});

if (Platform.OS === 'ios') {
  it("moves the picker's copy to the temporary directory", async () => {
    const { source, document } = await pickFile(3);

    expect(document).toMatchObject({
      uri: expect.stringContaining('/temporary/'),
      isTemporaryCopy: true,
    });
    expect(source.exists).toBe(false);
  });
} else {
  it("leaves the user's original where it is", async () => {
    const { source, document } = await pickFile(3);

    expect(document).toEqual({ uri: source.uri, name: 'Run.FIT', byteCount: 3 });
  });
}

it('returns no documents when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.pickDocuments({ allowsMultiple: false })).toEqual([]);
});

describe('pickDestination', () => {
  const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');

  it('saves a file in the chosen directory under its own name', async () => {
    const source = new File(Paths.cache, 'backup.zip');
    source.write('zip');
    pickDirectory.mockResolvedValue(Paths.document);
    const destination = await picker.pickDestination();

    await destination.saveFile(source.uri);

    expect(await new File(Paths.document, 'backup.zip').text()).toBe('zip');
  });

  it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'returns null for %s',
    async (code) => {
      pickDirectory.mockRejectedValue(Object.assign(new Error('Cancelled by the user'), { code }));

      expect(await picker.pickDestination()).toBeNull();
    },
  );

  it('rejects with any other error', async () => {
    pickDirectory.mockRejectedValue(new Error('Picking is already in progress'));

    await expect(picker.pickDestination()).rejects.toThrow('in progress');
  });
});

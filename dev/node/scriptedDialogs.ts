// Stand-ins for the system's pickers and share sheet. A caller sets their answers in advance.
import type { DocumentPicker, FileSystem, PickedDocument } from '@/platform/files/types';
import type { MediaLibrary, PickedMedia } from '@/platform/media/types';
import type { Sharing } from '@/platform/sharing/types';
import { createSamplePicture } from '../sampleData/pictures';

export interface ScriptedMediaLibrary extends MediaLibrary {
  selection: PickedMedia[];
}

export function createScriptedMediaLibrary(fileSystem: FileSystem): ScriptedMediaLibrary {
  const library: ScriptedMediaLibrary = {
    selection: [],
    pickMedia: () => Promise.resolve(library.selection),
    getPendingMedia: () => Promise.resolve(library.selection),
    createThumbnail: ({ uri }, targetUri) => fileSystem.copyFile(uri, targetUri),
  };
  return library;
}

export interface ScriptedDocumentPicker extends DocumentPicker {
  selection: PickedDocument[];
  /** The files saved to a picked destination, oldest first. */
  savedDocuments: PickedDocument[];
}

export function createScriptedDocumentPicker(
  fileSystem: FileSystem,
  outputDirectory: string,
): ScriptedDocumentPicker {
  async function saveFile(sourceUri: string): Promise<void> {
    const name = sourceUri.slice(sourceUri.lastIndexOf('/') + 1);
    const uri = `${outputDirectory}/${picker.savedDocuments.length}-${name}`;
    await fileSystem.createDirectory(outputDirectory);
    await fileSystem.copyFile(sourceUri, uri);
    picker.savedDocuments.push({ uri, name, byteCount: await fileSystem.getFileSize(uri) });
  }

  const picker: ScriptedDocumentPicker = {
    selection: [],
    savedDocuments: [],
    pickDocuments: () => Promise.resolve(picker.selection),
    pickDestination: () => Promise.resolve({ saveFile }),
  };
  return picker;
}

export interface ScriptedSharing extends Sharing {
  sharedFiles: { uri: string; mimeType: string }[];
}

export function createScriptedSharing(fileSystem: FileSystem): ScriptedSharing {
  const sharedFiles: ScriptedSharing['sharedFiles'] = [];
  return {
    sharedFiles,
    shareFile: (uri, mimeType) => Promise.resolve(void sharedFiles.push({ uri, mimeType })),
    captureView: (_viewRef, targetUri) => fileSystem.writeFile(targetUri, createSamplePicture(1)),
  };
}

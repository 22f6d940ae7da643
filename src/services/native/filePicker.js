import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

import { createUploadAdapter } from './uploadAdapter';

const PASTED_TEXT_FILE_NAME = 'pasted-cells.txt';

const IMAGE_OPTIONS = {
  mediaTypes: ['images'],
  // The server does not accept HEIC. iOS converts it in this mode, and Android at any quality below 1.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  quality: 0.9,
};

function describeFile(file) {
  return { sizeBytes: file.size, requestConfig: { adapter: createUploadAdapter(file) } };
}

function launchPicker(kind) {
  if (kind === 'image') {
    return launchImageLibraryAsync(IMAGE_OPTIONS);
  }
  // Providers report CSV and iCal files under many types, so an import accepts any.
  return getDocumentAsync({ type: kind === 'pdf' ? 'application/pdf' : '*/*' });
}

/** A file is `{sizeBytes, requestConfig}`: the axios options that send it as the multipart part `file`. */
export const filePicker = {
  /** `kind` is `image`, `pdf`, `timetable` or `holidays`. Resolves to null if the user cancels. */
  async pickFile(kind) {
    const { canceled, assets } = await launchPicker(kind);
    return canceled ? null : describeFile(new File(assets[0].uri));
  },
  async createTextFile(text) {
    const file = new File(Paths.cache, PASTED_TEXT_FILE_NAME);
    file.write(text);
    return describeFile(file);
  },
};

import { getDocumentAsync } from 'expo-document-picker';

const MEDIA_TYPES = { image: 'image/*', pdf: 'application/pdf' };

function describeBlob(blob) {
  const data = new FormData();
  data.append('file', blob);
  return { sizeBytes: blob.size, requestConfig: { data } };
}

export const filePicker = {
  async pickFile(kind) {
    const { canceled, assets } = await getDocumentAsync({ type: MEDIA_TYPES[kind], base64: false });
    return canceled ? null : describeBlob(assets[0].file);
  },
  createTextFile: async (text) => describeBlob(new Blob([text])),
};

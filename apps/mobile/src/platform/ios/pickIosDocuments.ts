import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import type { PickDocuments } from '../PickDocuments';

/** iOS declares no type identifier for TCX or FIT, so every file is offered and the server checks its content. */
export const pickIosDocuments: PickDocuments = async () => {
  try {
    const documents = await pick({ mode: 'import', allowMultiSelection: true });
    return documents.map(({ uri, name, size }) => ({ uri, name: name ?? 'Activity', byteCount: size }));
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
    throw error;
  }
};

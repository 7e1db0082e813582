import type * as DocumentPicker from '@react-native-documents/picker';
import { z } from 'zod';
import type { PickDocuments, PickedDocument } from '../PickDocuments';

type PickerModule = Pick<typeof DocumentPicker, 'keepLocalCopy' | 'pick'>;

const cancellationSchema = z.object({ code: z.literal('OPERATION_CANCELED') });

/** iOS declares no type identifier for TCX or FIT, so every file is offered and the server checks its content. */
export function createPickDocuments(
  picker: PickerModule,
  deleteFile: (uri: string) => Promise<void>,
): PickDocuments {
  /** iOS empties the picker's temporary directory within minutes, while later files still wait for their upload. */
  async function moveToCaches(document: DocumentPicker.DocumentPickerResponse): Promise<PickedDocument> {
    const name = document.name ?? 'Activity';
    // Each call creates its own directory, so two files can have one name.
    const [result] = await picker.keepLocalCopy({
      files: [{ uri: document.uri, fileName: name }],
      destination: 'cachesDirectory',
    });
    if (result.status === 'error') throw new Error(`keepLocalCopy failed for ${name}: ${result.copyError}`);
    const uri = result.localUri;
    return { uri, name, byteCount: document.size, deleteCopy: () => deleteFile(uri) };
  }

  return async () => {
    try {
      const documents = await picker.pick({ mode: 'import', allowMultiSelection: true });
      return await Promise.all(documents.map(moveToCaches));
    } catch (error) {
      if (cancellationSchema.safeParse(error).success) return [];
      throw error;
    }
  };
}

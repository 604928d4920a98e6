import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';

export function createDocumentPicker() {
  return {
    /**
     * Resolves to `{ name, size, formPart }`, or null if the member cancels.
     * `formPart` is the value to append to a FormData.
     */
    async pickFile() {
      try {
        // HL7 and NDJSON files have no registered type, so no filter would admit them.
        const [{ uri, name, size, type }] = await pick({
          type: types.allFiles,
        });
        const fileName = name ?? 'report';
        return {
          name: fileName,
          size,
          formPart: {
            uri,
            name: fileName,
            type: type ?? 'application/octet-stream',
          },
        };
      } catch (error) {
        if (
          isErrorWithCode(error) &&
          error.code === errorCodes.OPERATION_CANCELED
        ) {
          return null;
        }
        throw error;
      }
    },
  };
}

import { CodedError } from '@/services/CodedError';
import type { FilePicker, TextFile } from '@/services/dependencies/filePicker';
import { createResponseGate, type ResponseGate } from './responseGate';

export interface FakeFilePicker extends FilePicker {
  /** The user's choice. A file above the size limit is rejected. */
  file: TextFile | null;
  /** Supplies the choice while `file` is null. By default it cancels. */
  chooseFile: () => Promise<TextFile | null>;
  failure: 'file-too-large' | 'file-unreadable' | 'activity-not-found' | null;
  pickCount: number;
  /** Holding keeps the picker open. */
  gate: ResponseGate;
}

export function createFakeFilePicker(): FakeFilePicker {
  const picker: FakeFilePicker = {
    file: null,
    chooseFile: () => Promise.resolve(null),
    failure: null,
    pickCount: 0,
    gate: createResponseGate(),
    async pickTextFile(maxSizeBytes) {
      picker.pickCount += 1;
      await picker.gate.waitUntilOpen();
      const { failure } = picker;
      if (failure) throw new CodedError(failure, `failure is ${failure}.`);
      const file = picker.file ?? (await picker.chooseFile());
      if (file && new TextEncoder().encode(file.text).length > maxSizeBytes) {
        throw new CodedError('file-too-large', `${file.name} exceeds ${maxSizeBytes} bytes.`);
      }
      return file;
    },
  };
  return picker;
}

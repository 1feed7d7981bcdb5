import { CodedError } from '@/services/CodedError';
import type { FilePicker, TextFile } from '@/services/dependencies/filePicker';
import { createResponseGate, type ResponseGate } from './responseGate';

export interface FakeFilePicker extends FilePicker {
  /** The user's choice; null cancels. A file above the size limit is rejected. */
  file: TextFile | null;
  failure: 'file-too-large' | 'file-unreadable' | 'activity-not-found' | null;
  pickCount: number;
  /** Holding keeps the picker open. */
  gate: ResponseGate;
}

export function createFakeFilePicker(): FakeFilePicker {
  const picker: FakeFilePicker = {
    file: null,
    failure: null,
    pickCount: 0,
    gate: createResponseGate(),
    async pickTextFile(maxSizeBytes) {
      picker.pickCount += 1;
      await picker.gate.waitUntilOpen();
      const { file, failure } = picker;
      if (failure) throw new CodedError(failure, `failure is ${failure}.`);
      if (file && new TextEncoder().encode(file.text).length > maxSizeBytes) {
        throw new CodedError('file-too-large', `${file.name} exceeds ${maxSizeBytes} bytes.`);
      }
      return file;
    },
  };
  return picker;
}

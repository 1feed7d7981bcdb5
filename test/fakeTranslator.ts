import type { FakeDevice } from '@dev/fakeDevice';
import {
  createSimulatedTranslator,
  prefixLine,
  type SimulatedTranslator,
} from '@dev/simulatedTranslator';

/** Translates "First line" into Spanish as "[es] First line". Identifies all text as English. */
export function createFakeTranslator(device: FakeDevice): SimulatedTranslator {
  return createSimulatedTranslator(device, {
    translateLine: prefixLine,
    identifyLanguage: () => 'en',
  });
}

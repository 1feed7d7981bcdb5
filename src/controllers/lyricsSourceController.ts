import { normalizeAddress, type AddressProblem } from '@/core/normalizeAddress';
import type { LyricsClient } from '@/services/lyrics/lyricsClientTypes';
import type { Stores } from '@/stores/createStores';
import { findRequestBlocker } from '@/stores/requestBlocker';
import type { AddressOutcome, LyricsSourceController, SettingsController } from './controllerTypes';

/** Fixed, so that a test reveals nothing about what the user listens to. */
const TEST_QUERY = { title: 'Amazing Grace', artist: 'Traditional', durationMs: null };

const ADDRESS_MESSAGES: Record<AddressProblem, string> = {
  cleartext: 'An http:// address is not encrypted. Use one that starts with https://.',
  'unsupported-scheme': 'The address must start with https://.',
  'extra-parts': 'Leave out any user name or password, and everything from ? or # on.',
  malformed: "That doesn't look like a web address. Try one like lyrics.example.org.",
};

const TEST_MESSAGES = {
  'no-source': 'Enter an address first.',
  offline: "You're offline. Connect to the internet and test again.",
  'not-found': 'The server answered, but it has no lyrics search at this address.',
  'rate-limited': 'The source is busy. Test again in a minute.',
  timeout: 'The source took too long to answer.',
  'request-failed': "Couldn't reach the source. Check the address, or try again later.",
  'invalid-response': "The server answered, but it isn't a lyrics service that Cueline can read.",
};

interface Options {
  stores: Stores;
  lyricsClient: LyricsClient;
  settings: SettingsController;
  isCleartextAllowed: boolean;
}

export function createLyricsSourceController({
  stores,
  lyricsClient,
  settings,
  isCleartextAllowed,
}: Options): LyricsSourceController {
  return {
    saveAddress(address): AddressOutcome {
      const normalized = normalizeAddress(address, isCleartextAllowed);
      if (normalized.status === 'invalid') {
        return { status: 'failed', message: ADDRESS_MESSAGES[normalized.problem] };
      }
      settings.saveSettings({ lyricsBaseUrl: normalized.baseUrl });
      return { status: 'succeeded' };
    },

    async testConnection(): Promise<AddressOutcome> {
      const blocker = findRequestBlocker(stores);
      if (blocker !== null) return { status: 'failed', message: TEST_MESSAGES[blocker] };
      const baseUrl = stores.settings.getState().lyricsBaseUrl;
      const response = await lyricsClient.search(baseUrl, TEST_QUERY);
      if (response.status === 'succeeded') return { status: 'succeeded' };
      const cause = response.status === 'unreachable' ? response.cause : response.status;
      return { status: 'failed', message: TEST_MESSAGES[cause] };
    },
  };
}

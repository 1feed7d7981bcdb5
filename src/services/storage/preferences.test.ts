import { createDefaultSettings } from '@/core/settings';
import { createFakeStorage } from '@dev/fakeStorage';
import { buildTrack } from '@test/builders';
import { createPreferences } from './preferences';

const DEFAULTS = createDefaultSettings({ targetLang: 'en', lyricsBaseUrl: 'https://a.example' });
const OWNED = { rollerUnlocked: true, verifiedAt: 1000, hasOpenedPremium: true };

function createTestPreferences() {
  const storage = createFakeStorage();
  return { storage, preferences: createPreferences(storage) };
}

describe('settings', () => {
  it('returns the defaults from empty storage', async () => {
    expect(await createTestPreferences().preferences.readSettings(DEFAULTS)).toEqual(DEFAULTS);
  });

  it('keeps the fields of separate writes over a restart', async () => {
    const { storage, preferences } = createTestPreferences();
    await preferences.writeSettings({ fontSize: 28 });
    await preferences.writeSettings({ transparency: 60 });

    const settings = await createPreferences(storage).readSettings(DEFAULTS);

    expect(settings).toEqual({ ...DEFAULTS, fontSize: 28, transparency: 60 });
  });

  it('prefers a stored null or empty value to the default', async () => {
    const { preferences } = createTestPreferences();
    await preferences.writeSettings({ overlayX: null, lyricsBaseUrl: '' });

    const settings = await preferences.readSettings({ ...DEFAULTS, overlayX: 10 });

    expect(settings).toMatchObject({ overlayX: null, lyricsBaseUrl: '' });
  });

  it.each(['33', '11', '"20"', 'null', '1e999', '{"broken'])(
    'falls back for a stored font size of %s alone',
    async (json) => {
      const { storage, preferences } = createTestPreferences();
      await preferences.writeSettings({ fontSize: 28, theme: 'dark' });
      storage.rows.set('setting:fontSize', json);

      expect(await preferences.readSettings(DEFAULTS)).toEqual({ ...DEFAULTS, theme: 'dark' });
    },
  );

  it('keeps the other stored fields when a write follows a failed read', async () => {
    const { storage, preferences } = createTestPreferences();
    await preferences.writeSettings({ fontSize: 28 });
    storage.isReadFailing = true;
    await expect(preferences.readSettings(DEFAULTS)).rejects.toThrow('read failure');
    storage.isReadFailing = false;

    await preferences.writeSettings({ theme: 'dark' });

    expect(await preferences.readSettings(DEFAULTS)).toMatchObject({ fontSize: 28, theme: 'dark' });
  });
});

describe('track offsets', () => {
  it('keeps an offset for its own track only', async () => {
    const { preferences } = createTestPreferences();

    await preferences.writeTrackOffset(buildTrack({ id: 'a' }), -1500);

    expect(await preferences.readTrackOffset('a')).toBe(-1500);
    expect(await preferences.readTrackOffset('b')).toBe(0);
  });

  it('removes the row of an offset that is reset', async () => {
    const { storage, preferences } = createTestPreferences();
    await preferences.writeTrackOffset(buildTrack({ id: 'a' }), 500);

    await preferences.writeTrackOffset(buildTrack({ id: 'a' }), 0);

    expect(storage.rows.has('offset:a')).toBe(false);
  });
});

describe('entitlement', () => {
  it('is null in empty storage', async () => {
    expect(await createTestPreferences().preferences.readEntitlement()).toBeNull();
  });

  it('is revoked by a later verification', async () => {
    const { preferences } = createTestPreferences();
    await preferences.writeEntitlement(OWNED);

    await preferences.writeEntitlement({ ...OWNED, rollerUnlocked: false, verifiedAt: 2000 });

    expect(await preferences.readEntitlement()).toMatchObject({ rollerUnlocked: false });
  });

  it('is not revoked by a default that was never verified', async () => {
    const { preferences } = createTestPreferences();
    await preferences.writeEntitlement(OWNED);

    await preferences.writeEntitlement({ ...OWNED, rollerUnlocked: false, verifiedAt: null });

    expect(await preferences.readEntitlement()).toEqual(OWNED);
  });
});

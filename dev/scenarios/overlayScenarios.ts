import { OVERLAY_MIN_SIZE } from '@/core/overlayWindowMetrics';
import type { Settings } from '@/core/settings';
import type { Scenario, Scenarios } from '../preview/scenario';
import { createLines, type Song } from '../songs/song';
import { generateSong, songs } from '../songs/songs';

const SMALLEST_WINDOW = { overlayW: OVERLAY_MIN_SIZE.width, overlayH: OVERLAY_MIN_SIZE.height };
const LARGEST_WINDOW = { overlayY: 0, overlayW: 2000, overlayH: 2000 };
const TRANSLATION_TO_ENGLISH = { isTranslationEnabled: true, targetLang: 'en' };

/** Each line has a line break, and most use a script with stacked marks. */
const bilingualSong: Song = {
  ...songs.english,
  id: 'five-greetings',
  title: 'Five Greetings',
  lines: createLines(
    82_000,
    4000,
    `
    Mặt trời lên rồi | The sun is up
    น้ำขึ้นที่ท่าเรือ | The tide is in at the pier
    हवा में ख़ुशबू है | There is a scent in the air
    صباح الخير يا بحر | Good morning, sea
    바람이 불어와 | The wind is blowing
  `,
  ).map(({ timeMs, text, translation = '' }) => ({ timeMs, text: `${text}\n${translation}` })),
};

function showList(fields: Scenario = {}, settings: Partial<Settings> = {}): Scenario {
  return { overlay: 'expanded', isSongCached: true, settings, ...fields };
}

function showRoller(fields: Scenario = {}, settings: Partial<Settings> = {}): Scenario {
  return showList({ isPremium: true, ...fields }, { mode: 'roller', ...settings });
}

function showNotice(fields: Scenario, settings: Partial<Settings> = {}): Scenario {
  return { overlay: 'expanded', library: [], settings, ...fields };
}

const adjustOffset: Scenario['run'] = async ({ ui }) => {
  await ui.press('Timing');
  await ui.press('+500 ms');
  await ui.press('+500 ms');
};

export const scenarios: Scenarios = {
  roller: showRoller(),
  'roller-intro': showRoller({ song: songs.interlude, positionMs: 11_000 }),
  'roller-interlude': showRoller({ song: songs.interlude, positionMs: 104_000 }),
  'roller-first-line': showRoller({ song: songs.rapid, positionMs: 4000, isPaused: true }),
  'roller-last-line': showRoller({ song: songs.rapid, positionMs: 32_000, isPaused: true }),
  'roller-rapid': showRoller({ song: songs.rapid, positionMs: 11_000 }),
  'roller-wrapped': showRoller({ song: songs.longLines, positionMs: 84_000 }),
  'roller-japanese': showRoller({ song: songs.japanese }, TRANSLATION_TO_ENGLISH),
  'roller-arabic': showRoller({ song: songs.arabic }, TRANSLATION_TO_ENGLISH),
  'roller-bilingual': showRoller({ song: bilingualSong }),
  'roller-small-text': showRoller({}, { fontSize: 12 }),
  'roller-large-text': showRoller({}, { fontSize: 32 }),
  'roller-smallest': showRoller({}, SMALLEST_WINDOW),
  'roller-largest': showRoller({}, LARGEST_WINDOW),
  'roller-crowded': showRoller(
    { song: songs.longTitle, positionMs: 84_000 },
    { ...SMALLEST_WINDOW, fontSize: 32 },
  ),
  'roller-opaque': showRoller({ foreground: 'white' }, { transparency: 0 }),
  'roller-transparent': showRoller({}, { transparency: 90 }),
  'roller-over-white': showRoller({ foreground: 'white' }, { transparency: 90 }),
  'roller-over-black': showRoller({ foreground: 'black' }, { transparency: 90 }),
  'roller-browsing': showRoller({
    run: ({ ui }) => ui.drag('Little lights go drifting by', { y: -120, shouldRelease: false }),
  }),

  list: showList(),
  'list-interlude': showList({ song: songs.interlude, positionMs: 104_000 }),
  'list-arabic': showList({ song: songs.arabic }, TRANSLATION_TO_ENGLISH),
  'list-bilingual': showList({ song: bilingualSong }),
  'list-smallest': showList({ song: songs.longTitle }, SMALLEST_WINDOW),
  'list-transparent': showList({}, { transparency: 90 }),
  'list-2000-lines': showList({ song: generateSong(2000), positionMs: 500_000 }),

  'overlay-plain': showList({ song: songs.plain }),
  'overlay-plain-transparent': showList({ song: songs.plain }, { transparency: 90 }),
  'overlay-no-position': showList({ session: { positionMs: null } }),
  'overlay-offline-cached': showList({ network: 'none' }),
  'overlay-status-smallest': showRoller(
    { song: songs.spanish, network: 'none' },
    { ...SMALLEST_WINDOW, ...TRANSLATION_TO_ENGLISH, transparency: 60 },
  ),
  'overlay-offset': showList({ run: adjustOffset }),
  'overlay-offset-smallest': showRoller({ run: adjustOffset }, SMALLEST_WINDOW),
  'overlay-cannot-seek': showList({
    session: { canSeek: false },
    run: ({ ui }) => ui.press('Every word we do not need'),
  }),
  'overlay-minimized': showList({ overlay: 'minimized' }),
  'overlay-locked': showRoller({ overlay: 'locked' }),

  'overlay-searching': showNotice({
    prepare: ({ lyricsProvider }) => {
      lyricsProvider.gate.hold();
    },
  }),
  'overlay-not-found': showNotice({ song: songs.missing }),
  'overlay-not-found-smallest': showNotice(
    { song: songs.missing },
    { ...SMALLEST_WINDOW, transparency: 90 },
  ),
  'overlay-offline': showNotice({ network: 'none' }),
  'overlay-nothing-playing': showNotice({ song: null }),
  'overlay-advertisement': showNotice({ session: { isAdvertisement: true } }),
  'overlay-no-source': showNotice({}, { lyricsBaseUrl: '' }),
  'overlay-not-played': showNotice({ session: { state: 'paused' } }),
  'overlay-long-media': showNotice({ session: { durationMs: 3_600_000 } }),
  'overlay-unreachable': showNotice({
    prepare: ({ lyricsProvider }) => {
      lyricsProvider.failure = 'server-error';
    },
  }),
  'overlay-rate-limited': showNotice({
    prepare: ({ lyricsProvider }) => {
      lyricsProvider.failure = 'rate-limited';
    },
  }),
};

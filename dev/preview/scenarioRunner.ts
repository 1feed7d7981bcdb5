import type { CuelineApp } from '@/controllers/cuelineApp';
import { createApp } from '@/createApp';
import type { ScreenName, ScreenRequest } from '@/stores/navigationStore';
import { selectTrack } from '@/stores/playbackStore';
import { isLyricsViewVisible } from '@/stores/visibility';
import { createFakeDependencies, createFakes, FAKE_CONFIG, type Fakes } from '../createFakes';
import { applyInitialState, type LibraryItem } from '../initialState';
import { createLibraryItem, createSampleLibrary } from '../songs/sampleLibrary';
import { sampleResults } from '../songs/sampleResults';
import { createSampleTranslator } from '../songs/sampleTranslator';
import { createSongResult, type Song } from '../songs/song';
import { songs } from '../songs/songs';
import { createSongSession } from '../songs/songSession';
import { CssGradient } from './CssGradient';
import { setForeground } from './phoneState';
import type { Preview, Scenario } from './scenario';
import { uiActions, waitUntil } from './uiActions';

const DEFAULT_POSITION_MS = 90_000;

function getSong({ song = songs.english }: Scenario): Song | null {
  return song;
}

function listLibraryItems(scenario: Scenario): LibraryItem[] {
  const song = getSong(scenario);
  const library = scenario.library ?? createSampleLibrary();
  return song && scenario.isSongCached ? [createLibraryItem(song), ...library] : library;
}

function startSong(scenario: Scenario, fakes: Fakes): void {
  const song = getSong(scenario);
  if (!song) return;
  const positionMs = scenario.positionMs ?? Math.min(DEFAULT_POSITION_MS, song.durationMs / 2);
  fakes.mediaSessions.putSession(createSongSession(song, { positionMs, ...scenario.session }));
}

export async function createScenarioFakes(scenario: Scenario): Promise<Fakes> {
  const fakes = createFakes(createSampleTranslator);
  const song = getSong(scenario);
  const isNewSong = song !== null && !Object.values<Song>(songs).includes(song);
  const results = isNewSong ? [createSongResult(song), ...sampleResults] : sampleResults;
  await applyInitialState(fakes, { results, ...scenario, library: listLibraryItems(scenario) });
  return fakes;
}

export async function startScenarioApp(scenario: Scenario, fakes: Fakes): Promise<Preview> {
  startSong(scenario, fakes);
  await scenario.prepare?.(fakes);
  const config = { ...FAKE_CONFIG, ...scenario.config };
  const app = createApp(createFakeDependencies(fakes, { config, LinearGradient: CssGradient }));
  return { app, fakes };
}

function createScreenRequest(name: ScreenName, scenario: Scenario, app: CuelineApp): ScreenRequest {
  if (name === 'Search') {
    const track = selectTrack(app.stores.playback.getState());
    if (!track) throw new Error('The screen Search requires a song.');
    return { name, params: { track } };
  }
  if (name === 'LibraryEntry') {
    const [item] = listLibraryItems(scenario);
    if (!item) throw new Error('The screen LibraryEntry requires a library item.');
    return { name, params: { trackId: item.track.id } };
  }
  return { name };
}

/** A request that has been sent counts, since a scenario can hold its response. */
function hasLookupRun({ app, fakes }: Preview): boolean {
  return (
    app.stores.lyrics.getState().lookup.status !== 'searching' ||
    fakes.lyricsProvider.requests.length > 0 ||
    !isLyricsViewVisible(app.stores)
  );
}

/** Takes the rendered app from its first screen to the state that `scenario` describes. */
export async function playScenario(scenario: Scenario, preview: Preview): Promise<void> {
  const { app, fakes } = preview;
  const { stores, controllers } = app;
  const { screen, overlay, foreground = overlay && !screen ? 'player' : 'app' } = scenario;
  await waitUntil('the first screen', () => stores.navigation.getState().currentScreen !== null);
  await waitUntil('the lookup', () => hasLookupRun(preview));

  if (screen) {
    const request =
      typeof screen === 'string' ? createScreenRequest(screen, scenario, app) : screen;
    controllers.navigation.openScreen(request);
    await waitUntil(
      request.name,
      () => stores.navigation.getState().currentScreen === request.name,
    );
  }
  if (overlay) {
    controllers.overlay.showOverlay();
    await waitUntil('the overlay', () => stores.overlay.getState().state !== 'hidden');
  }
  if (foreground !== 'app') setForeground(fakes, foreground);
  if (overlay === 'minimized') controllers.overlay.minimizeOverlay();
  if (overlay === 'locked') controllers.overlay.lockOverlay();
  if (scenario.isPaused) pauseSong(scenario, fakes);
  await scenario.run?.({ ...preview, ui: uiActions });
}

/** The song plays until here because the app looks up only a session that has played. */
function pauseSong(scenario: Scenario, fakes: Fakes): void {
  startSong({ ...scenario, session: { state: 'paused', ...scenario.session } }, fakes);
}

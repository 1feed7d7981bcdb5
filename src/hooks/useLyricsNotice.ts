import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Music from 'lucide-react-native/icons/music';
import Podcast from 'lucide-react-native/icons/podcast';
import SearchX from 'lucide-react-native/icons/search-x';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { Controllers } from '@/controllers/controllerTypes';
import type { Track } from '@/core/model';
import type { LyricsLookup } from '@/stores/lyricsStore';
import { useApp } from './useApp';
import { useAppStore } from './useAppStore';

export interface LyricsNotice {
  icon: LucideIcon;
  title: string;
  detail: string;
  /** At most two; the first is the primary action. */
  actions: { label: string; onPress: () => void }[];
}

const NOTHING_PLAYING_NOTICE: LyricsNotice = {
  icon: Music,
  title: 'Start playing music in any app.',
  detail: 'The song and its lyrics will appear here.',
  actions: [],
};

const ADVERTISEMENT_NOTICE: LyricsNotice = {
  icon: Megaphone,
  title: 'An ad is playing',
  detail: 'Lyrics return with the next song.',
  actions: [],
};

function createTrackNotice(
  status: LyricsLookup['status'],
  track: Track,
  { navigation, lookup }: Controllers,
): LyricsNotice | null {
  const fileAction = {
    label: 'Use a file',
    onPress: () => {
      navigation.openScreen({ name: 'Search', params: { track, shouldPickFile: true } });
    },
  };
  const searchAction = {
    label: 'Search manually',
    onPress: () => {
      navigation.openScreen({ name: 'Search', params: { track } });
    },
  };
  const sourceAction = {
    label: 'Set a source',
    onPress: () => {
      navigation.openScreen({ name: 'Settings', params: { section: 'lyrics-source' } });
    },
  };

  switch (status) {
    case 'no-track':
    case 'searching':
    case 'found':
      return null;
    case 'not-found':
      return {
        icon: SearchX,
        title: 'Not found',
        detail: 'No lyrics match this recording.',
        actions: [searchAction, fileAction],
      };
    case 'no-source':
      return {
        icon: Unplug,
        title: 'No lyrics source',
        detail: 'Add a lyrics service, or pick an .lrc file.',
        actions: [sourceAction, fileAction],
      };
    case 'offline':
      return {
        icon: WifiOff,
        title: 'Offline — lyrics not cached',
        detail: 'They will load when you are back online.',
        actions: [fileAction],
      };
    case 'unreachable':
      return {
        icon: CloudAlert,
        title: "Couldn't reach the lyrics source",
        detail: 'It may be down or slow right now.',
        actions: [
          { label: 'Retry', onPress: lookup.retryLookup },
          { ...sourceAction, label: 'Check source' },
        ],
      };
    case 'rate-limited':
      return {
        icon: Hourglass,
        title: 'The lyrics source is busy',
        detail: 'Cueline will try again within a minute.',
        actions: [],
      };
    case 'not-played':
      return {
        icon: CirclePause,
        title: 'Ready when you are',
        detail: 'Lyrics load when this song plays.',
        actions: [{ label: 'Look up lyrics', onPress: lookup.retryLookup }],
      };
    case 'long-media':
      return {
        icon: Podcast,
        title: 'This is a long recording',
        detail: "Over 20 minutes, so it wasn't looked up.",
        actions: [{ label: 'Look up lyrics', onPress: lookup.retryLookup }],
      };
  }
}

/** Explains why no lyrics show, for Home and the overlay. Null while searching or found. */
export function useLyricsNotice(): LyricsNotice | null {
  const { controllers } = useApp();
  const nowPlaying = useAppStore('playback', (state) => state.nowPlaying);
  const status = useAppStore('lyrics', (state) => state.lookup.status);

  if (nowPlaying.kind === 'none') return NOTHING_PLAYING_NOTICE;
  if (nowPlaying.kind === 'advertisement') return ADVERTISEMENT_NOTICE;
  return createTrackNotice(status, nowPlaying.track, controllers);
}

// docs/privacy.md states the same facts. Change both together.
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import Languages from 'lucide-react-native/icons/languages';
import Library from 'lucide-react-native/icons/library';
import Search from 'lucide-react-native/icons/search';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { Tone } from '@/theme/tones';

export interface PrivacyTopic {
  icon: LucideIcon;
  title: string;
  text: string;
}

interface PrivacySection {
  title: string;
  tone: Tone;
  topics: PrivacyTopic[];
}

export const PRIVACY_SECTIONS: PrivacySection[] = [
  {
    title: 'Stays on your phone',
    tone: 'success',
    topics: [
      {
        icon: Bell,
        title: 'Your notifications',
        text: 'Android asks for notification access before an app may see what is playing. Cueline never reads a notification.',
      },
      {
        icon: Library,
        title: 'Your library and settings',
        text: 'Saved lyrics, timing and settings are kept here only. They are left out of cloud backups.',
      },
      {
        icon: Languages,
        title: 'Translation',
        text: 'Lyrics are translated on this phone. Cueline does not upload them.',
      },
    ],
  },
  {
    title: 'Leaves your phone',
    tone: 'accent',
    topics: [
      {
        icon: Search,
        title: 'Lyrics searches',
        text: "Your lyrics source gets the title, artist and length of a song that isn't saved yet, and anything you search for. This happens only while Cueline is on screen.",
      },
      {
        icon: Download,
        title: 'Language downloads',
        text: "Languages come from Google, so it learns which ones you download. Google's translator can also send an ID for this installation, with details of the app and your phone.",
      },
      {
        icon: ShoppingBag,
        title: 'Purchases',
        text: 'Google Play handles payment, and Cueline never sees your card. Once you have opened Premium, Cueline asks Google Play whether you own the roller each time it starts or you return to it.',
      },
      {
        icon: ChartColumn,
        title: "Google's usage reports",
        text: "Google's translation and payment software reports how it is used and has no off switch. Cueline leaves out the part that uploads those reports, but can't promise that this stops them all.",
      },
    ],
  },
];

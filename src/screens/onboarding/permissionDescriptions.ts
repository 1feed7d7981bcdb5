import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Layers from 'lucide-react-native/icons/layers';
import type { PermissionName } from '@/services/dependencies/permissions';

interface PermissionDescription {
  icon: LucideIcon;
  /** Android's own name for the permission. */
  title: string;
  detail: string;
  /** Completes the sentence "Allow TITLE …". */
  purpose: string;
}

export const PERMISSION_NAMES: PermissionName[] = ['overlay', 'notificationAccess'];

export const PERMISSION_DESCRIPTIONS: Record<PermissionName, PermissionDescription> = {
  overlay: {
    icon: Layers,
    title: 'Display over other apps',
    detail: 'Floats the lyrics above your music player. If Android lists apps, choose Cueline.',
    purpose: 'to float the lyrics.',
  },
  notificationAccess: {
    icon: AudioLines,
    title: 'Notification access',
    detail:
      'Sees what is playing and jumps to the line you tap. Your notifications are never read.',
    purpose: 'to see what is playing.',
  },
};

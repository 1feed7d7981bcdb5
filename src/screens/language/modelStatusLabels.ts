import type { ModelStatus } from '@/stores/translationStore';

export const MODEL_STATUS_LABELS: Record<ModelStatus, string> = {
  'not-downloaded': 'Not downloaded',
  'waiting-for-wifi': 'Waiting for Wi-Fi',
  downloading: 'Downloading…',
  downloaded: 'Downloaded',
  failed: 'Download failed',
};

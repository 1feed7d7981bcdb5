import type { Preferences } from '@/services/storage/storageTypes';
import type { Stores } from '@/stores/createStores';
import type { SettingsController, ToastController } from './controllerTypes';

interface Options {
  stores: Stores;
  preferences: Preferences;
  toast: ToastController;
}

export function createSettingsController({
  stores,
  preferences,
  toast,
}: Options): SettingsController & { loadSettings: () => Promise<void> } {
  return {
    loadSettings: async () => {
      try {
        stores.settings.setState(await preferences.readSettings(stores.settings.getState()));
      } catch {
        toast.showToast("Couldn't read your settings. Using the defaults for now.", 'app');
      }
    },
    previewSettings: (changes) => {
      stores.settings.setState(changes);
    },
    saveSettings: (changes) => {
      stores.settings.setState(changes);
      preferences.writeSettings(changes).catch(() => {
        toast.showToast("Couldn't save this setting. It applies until Cueline restarts.");
      });
    },
  };
}

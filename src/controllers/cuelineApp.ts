import type { AppConfig } from '@/services/dependencies/dependencies';
import type { LinearGradientComponent } from '@/services/dependencies/linearGradient';
import type { Stores } from '@/stores/createStores';
import type { Controllers } from './controllerTypes';

/** The result of `createApp`, shared by both React roots. */
export interface CuelineApp {
  stores: Stores;
  controllers: Controllers;
  config: AppConfig;
  LinearGradient: LinearGradientComponent;
}

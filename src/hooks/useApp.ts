import { createContext, useContext } from 'react';
import type { CuelineApp } from '@/controllers/cuelineApp';

export const AppContext = createContext<CuelineApp | null>(null);

export function useApp(): CuelineApp {
  const app = useContext(AppContext);
  if (app === null) throw new Error('useApp requires an AppContext provider.');
  return app;
}

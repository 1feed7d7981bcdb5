import { applyInitialState } from './initialState';
import { restoreSavedState, saveStateOnExit } from './preview/savedState';
import type { Scenario } from './preview/scenario';
import { scenariosByName } from './preview/scenarioRegistry';
import { showScenarioIndex, startPreview } from './preview/startPreview';

/** Without `?scenario`, the preview keeps its data and responds at a realistic speed. */
const PERSISTENT_SCENARIO: Scenario = {
  prepare(fakes) {
    restoreSavedState(fakes);
    saveStateOnExit(fakes);
    fakes.lyricsProvider.gate.setDelay(250);
    fakes.translator.downloadGate.setDelay(1500);
    fakes.billing.buyGate.setDelay(800);
  },
};

async function openRequestedScenario(): Promise<void> {
  const query = new URLSearchParams(location.search);
  const name = query.get('scenario');
  const theme = query.get('theme');
  const scenario = name === null ? PERSISTENT_SCENARIO : scenariosByName.get(name);
  if (!scenario) {
    showScenarioIndex(name ?? '');
    return;
  }

  await startPreview({
    ...scenario,
    async prepare(fakes) {
      await scenario.prepare?.(fakes);
      if (theme === 'dark' || theme === 'light') {
        await applyInitialState(fakes, { settings: { theme } });
      }
    },
  });
}

window.previewReady = openRequestedScenario();

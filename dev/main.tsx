import '@fontsource/roboto/400.css';
import '@fontsource/roboto/400-italic.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/700.css';
import './preview/fadingEdge.css';
import './preview/phone.css';
import { createRoot } from 'react-dom/client';
import { Controls } from './preview/Controls';
import { Phone } from './preview/Phone';
import { startAutoplay } from './preview/playlist';
import { ScenarioIndex } from './preview/ScenarioIndex';
import { scenariosByName } from './preview/scenarioRegistry';
import { restoreSavedState, saveStateOnExit } from './preview/savedState';
import { createScenarioFakes, playScenario, startScenarioApp } from './preview/scenarioRunner';
import { reportPhoneAsWindow } from './preview/windowMetrics';

async function startPreview(container: HTMLElement): Promise<void> {
  const query = new URLSearchParams(location.search);
  const scenarioName = query.get('scenario');
  const scenario = scenariosByName.get(scenarioName ?? 'default');
  const root = createRoot(container);
  if (!scenario) {
    root.render(<ScenarioIndex unknownName={scenarioName} />);
    return;
  }

  reportPhoneAsWindow();
  const fakes = await createScenarioFakes(scenario);
  if (scenarioName === null) {
    restoreSavedState(fakes);
    saveStateOnExit(fakes);
  }
  const preview = await startScenarioApp(scenario, fakes, query.get('theme'));
  window.cueline = preview;
  startAutoplay(fakes.mediaSessions);
  root.render(
    <>
      <Phone {...preview} />
      <Controls {...preview} scenarioName={scenarioName} />
    </>,
  );
  await playScenario(scenario, preview);
}

const container = document.getElementById('preview');
if (!container) throw new Error('index.html lacks the element #preview.');
window.previewReady = startPreview(container);

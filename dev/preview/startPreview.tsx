import '@fontsource/roboto/400.css';
import '@fontsource/roboto/400-italic.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/700.css';
import './fadingEdge.css';
import './phone.css';
import { createRoot, type Root } from 'react-dom/client';
import { chooseBrowserFile } from './browserFile';
import { Controls } from './Controls';
import { Phone } from './Phone';
import { startAutoplay } from './playlist';
import type { Preview, Scenario } from './scenario';
import { ScenarioIndex } from './ScenarioIndex';
import { createScenarioFakes, playScenario, startScenarioApp } from './scenarioRunner';
import { reportPhoneAsWindow } from './windowMetrics';

function createPageRoot(): Root {
  const container = document.getElementById('preview');
  if (!container) throw new Error('The page lacks the element #preview.');
  return createRoot(container);
}

export function showScenarioIndex(unknownName: string): void {
  createPageRoot().render(<ScenarioIndex unknownName={unknownName} />);
}

/** Resolves when `scenario` has been played. */
export async function startPreview(scenario: Scenario): Promise<Preview> {
  reportPhoneAsWindow();
  const fakes = await createScenarioFakes(scenario);
  fakes.filePicker.chooseFile = chooseBrowserFile;
  const preview = await startScenarioApp(scenario, fakes);
  window.cueline = preview;
  startAutoplay(fakes.mediaSessions);
  createPageRoot().render(
    <>
      <Phone {...preview} />
      <Controls fakes={fakes} />
    </>,
  );
  await playScenario(scenario, preview);
  return preview;
}

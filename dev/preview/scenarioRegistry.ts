import type { Scenario, Scenarios } from './scenario';

const scenariosByFile = import.meta.glob<Scenarios>('../scenarios/*Scenarios.ts', {
  eager: true,
  import: 'scenarios',
});

export const scenariosByName = new Map<string, Scenario>();

for (const [file, scenarios] of Object.entries(scenariosByFile)) {
  for (const [name, scenario] of Object.entries(scenarios)) {
    if (scenariosByName.has(name)) throw new Error(`${file} repeats the scenario name "${name}".`);
    scenariosByName.set(name, scenario);
  }
}

export const scenarioNames = [...scenariosByName.keys()].sort();

import type { ReactElement } from 'react';
import { scenarioNames } from './scenarioRegistry';

export function ScenarioIndex({ unknownName }: { unknownName: string }): ReactElement {
  return (
    <nav className="scenario-index">
      <h1>{unknownName ? `There is no scenario “${unknownName}”` : 'Scenarios'}</h1>
      <ul>
        {scenarioNames.map((name) => (
          <li key={name}>
            <a href={`?scenario=${name}`}>{name}</a>
          </li>
        ))}
      </ul>
    </nav>
  );
}

import './controls.css';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Fakes } from '../createFakes';
import { ConditionControls } from './ConditionControls';
import { Select } from './fields';
import logoUrl from './logo.svg';
import { MusicControls } from './MusicControls';
import { Notifications } from './Notifications';
import { setForeground, useForeground } from './phoneState';
import { resetPreview } from './savedState';
import type { Foreground } from './scenario';
import { scenarioNames } from './scenarioRegistry';
import { rotatePhone, windowMetricsStore } from './windowMetrics';

const FOREGROUND_LABELS: [Foreground, string][] = [
  ['app', 'Cueline'],
  ['player', 'Player'],
  ['white', 'White'],
  ['black', 'Black'],
];

const SCENARIO_OPTIONS = {
  '': 'None',
  ...Object.fromEntries(scenarioNames.map((name) => [name, name])),
};

function AppSwitcher({ fakes }: { fakes: Fakes }): ReactElement {
  const currentForeground = useForeground(fakes);
  return (
    <nav className="app-switcher" aria-label="App in front">
      {FOREGROUND_LABELS.map(([foreground, label]) => (
        <button
          key={foreground}
          aria-pressed={foreground === currentForeground}
          onClick={() => {
            setForeground(fakes, foreground);
          }}
        >
          {label}
        </button>
      ))}
    </nav>
  );
}

export function Controls({ fakes }: { fakes: Fakes }): ReactElement {
  const isCompact = useStore(windowMetricsStore, (metrics) => metrics.isCompact);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const ToggleIcon = isUnfolded ? X : SlidersHorizontal;

  return (
    <>
      {(!isCompact || isUnfolded) && (
        <aside className="controls" aria-label="Preview controls">
          <header>
            <img src={logoUrl} alt="" width={40} />
            <h1>Cueline preview</h1>
            <p>The real app on a simulated phone</p>
          </header>
          <AppSwitcher fakes={fakes} />
          <MusicControls mediaSessions={fakes.mediaSessions} />
          <ConditionControls fakes={fakes} />
          <section>
            <Select<string>
              label="Scenario"
              value={new URLSearchParams(location.search).get('scenario') ?? ''}
              options={SCENARIO_OPTIONS}
              onChange={(name) => {
                location.search = name && `scenario=${name}`;
              }}
            />
            <div className="button-row">
              {!isCompact && (
                <button className="text-button" onClick={rotatePhone}>
                  Rotate phone
                </button>
              )}
              <button className="text-button" onClick={resetPreview}>
                Reset data
              </button>
            </div>
          </section>
          <Notifications fakes={fakes} />
        </aside>
      )}
      {isCompact && (
        <button
          className="controls-toggle"
          aria-label="Preview controls"
          aria-expanded={isUnfolded}
          onClick={() => {
            setIsUnfolded(!isUnfolded);
          }}
        >
          <ToggleIcon size={14} color="currentColor" />
        </button>
      )}
    </>
  );
}

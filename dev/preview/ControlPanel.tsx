import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { DAY_MS, HOUR_MS } from '@/domain/dates';
import type { PermissionStatus } from '@/services/scheduler/ReminderScheduler';
import type { Planner } from '@/store/planner';

import { createSampleTerm } from '../sampleData/sampleTerm';
import { chooseFile } from '../standIns/chooseFile';
import type { MemoryScheduler } from '../standIns/memoryScheduler';
import type { PreviewApi } from './previewApi';

/** Matches the breakpoint in preview.css. */
const MIN_WINDOW_WIDTH = 900;

interface ControlPanelProps {
  api: PreviewApi;
  planner: Planner;
  scheduler: MemoryScheduler;
}

function Controls({ api, planner, scheduler }: ControlPanelProps): ReactNode {
  const { pending, permission } = useStore(scheduler.state);
  const { formatMoment } = useStore(planner.store, (state) => state.formatter);
  const now = useStore(planner.store, (state) => state.now);
  const { clock } = planner.services;
  const [next] = pending;

  async function openChosenFile(): Promise<void> {
    const file = await chooseFile('.ics');
    if (file) await api.openFile(new Uint8Array(await file.arrayBuffer()));
  }

  return (
    <aside className="panel" aria-label="Preview controls">
      <h2>Clock: {formatMoment(now)}</h2>
      <div className="actions">
        <button className="action" onClick={() => api.advance(HOUR_MS)}>
          +1 hour
        </button>
        <button className="action" onClick={() => api.advance(DAY_MS)}>
          +1 day
        </button>
        <button
          className="action"
          disabled={!next}
          onClick={() => next && api.advance(Date.parse(next.fireAt) - clock.now().getTime())}
        >
          To next reminder
        </button>
      </div>
      <h2>Notification permission</h2>
      <select
        className="action"
        aria-label="Notification permission"
        value={permission}
        onChange={(event) => api.setPermission(event.target.value as PermissionStatus)}
      >
        <option value="undetermined">Not asked (allows when asked)</option>
        <option value="granted">Allowed</option>
        <option value="denied">Denied</option>
      </select>
      <h2>Data</h2>
      <button className="action" onClick={() => api.load(createSampleTerm(clock.now()))}>
        Replace with a sample term
      </button>
      <h2>From another app</h2>
      <button className="action" onClick={openChosenFile}>
        Open an .ics file with Termlark
      </button>
      <h2>Pending notifications: {pending.length}</h2>
      <ol tabIndex={0} aria-label="Pending notifications">
        {pending.map(({ id, fireAt, title, body, isSilent }) => (
          <li key={id}>
            <strong>
              {formatMoment(fireAt)}
              {isSilent && ', silent'}
            </strong>
            {title} ({body})
          </li>
        ))}
      </ol>
    </aside>
  );
}

export function ControlPanel(props: ControlPanelProps): ReactNode {
  return useWindowDimensions().width >= MIN_WINDOW_WIDTH ? <Controls {...props} /> : null;
}

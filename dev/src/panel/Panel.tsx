import {
  MutationCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import {colourVariables} from '../browser/colours';
import {ClockTool} from './ClockTool';
import {CounterTool} from './CounterTool';
import {InboxTool} from './InboxTool';
import {PhoneTool} from './PhoneTool';
import {SamplesTool} from './SamplesTool';
import {TurnstileTool} from './TurnstileTool';
import './panel.css';

const client: QueryClient = new QueryClient({
  // The panel stays connected while the phone is in airplane mode.
  defaultOptions: {
    queries: {networkMode: 'always', retry: false},
    mutations: {networkMode: 'always'},
  },
  mutationCache: new MutationCache({
    onSettled: () => client.invalidateQueries(),
  }),
});

function wipeBrowser(): void {
  // On the way out, so that the app cannot save anything in between.
  addEventListener('pagehide', () => localStorage.clear());
  location.reload();
}

export default function Panel({isInMemory}: {isInMemory: boolean}) {
  return (
    <QueryClientProvider client={client}>
      <aside
        className="panel"
        aria-label="Dev tools"
        style={colourVariables('dark')}>
        <div className="panel-top">
          <div>
            <h2>Dev tools</h2>
            <p className="soft">
              Not part of the app ·{' '}
              {isInMemory ? 'in-memory API' : 'real server and database'}
            </p>
          </div>
          <button type="button" onClick={wipeBrowser}>
            {isInMemory ? 'Start afresh' : 'Reinstall the app'}
          </button>
          {!isInMemory && (
            <a href="/console/" target="_blank">
              Staff console ↗
            </a>
          )}
        </div>
        <div className="tools">
          <div>
            <SamplesTool withStaff={!isInMemory} />
            <InboxTool />
          </div>
          <div>
            <ClockTool />
            <TurnstileTool />
            <CounterTool />
            <PhoneTool />
          </div>
        </div>
      </aside>
    </QueryClientProvider>
  );
}

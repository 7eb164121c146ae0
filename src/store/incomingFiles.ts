import { readCalendarFile } from './actions/importActions';
import type { StoreContext } from './context';
import type { NavigationRequest } from './state';

/** Opens the review for a calendar that another app hands over. One that arrives before the data is ready waits. */
export function subscribeToIncomingFiles(context: StoreContext): void {
  const { store, services, updateTables } = context;
  let waitingRequest: NavigationRequest | null = null;

  function openWaitingFile(): void {
    if (!waitingRequest || store.getState().status !== 'ready') return;
    const navigationRequest = waitingRequest;
    waitingRequest = null;
    store.setState({ navigationRequest });
    // The navigator replaces the welcome screen, and the import creates the first subjects.
    updateTables(({ settings }) =>
      settings.onboardingDone ? {} : { settings: { ...settings, onboardingDone: true } },
    );
  }

  store.subscribe(openWaitingFile);
  services.incoming.subscribeToFiles(async (openFile) => {
    const result = await readCalendarFile(context, openFile);
    if (result.status === 'read') waitingRequest = { target: 'importReview', source: result.content };
    if (result.status === 'failed') waitingRequest = { target: 'calendarError', errorReason: result.reason };
    openWaitingFile();
  });
}

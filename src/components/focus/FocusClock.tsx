import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { getCountdownEnd, getDisplayedSeconds } from '@/domain/focus/sessions';
import type { FocusSession, TimerLengths } from '@/domain/schema';
import { useCountdownNow } from '@/hooks/useClock';
import { usePlannerState } from '@/hooks/usePlanner';

import { ClockDigits } from './ClockDigits';

/** The only component that renders every second, and only while its tab is showing. */
export function FocusClock({
  session,
  lengths,
}: {
  session?: FocusSession;
  lengths: TimerLengths;
}): ReactNode {
  const frame = useSafeAreaFrame();
  const isFocused = useIsFocused();
  const countdownEnd = usePlannerState((state) => getCountdownEnd(session, state.now));
  const now = useCountdownNow(isFocused ? countdownEnd : null);

  return <ClockDigits seconds={getDisplayedSeconds(session, lengths, now)} pageWidth={frame.width} />;
}

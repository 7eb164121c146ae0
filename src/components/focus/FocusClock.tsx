import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { padTwoDigits } from '@/domain/dates';
import { getCountdownEnd, getDisplayedSeconds } from '@/domain/focus/sessions';
import type { FocusSession, TimerLengths } from '@/domain/schema';
import { useCountdownNow } from '@/hooks/useClock';
import { usePlannerState } from '@/hooks/usePlanner';

const MAX_FONT_SIZE = 120;
const SCREEN_WIDTH_RATIO = 0.8;
// Widths are in ems.
const DIGIT_WIDTH = 0.7;
const COLON_WIDTH = 0.3;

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

  const seconds = getDisplayedSeconds(session, lengths, now);
  const text = `${padTwoDigits(Math.floor(seconds / 60))}:${padTwoDigits(seconds % 60)}`;
  const textWidth = (text.length - 1) * DIGIT_WIDTH + COLON_WIDTH;
  const fontSize = Math.min(MAX_FONT_SIZE, (frame.width * SCREEN_WIDTH_RATIO) / textWidth);

  return (
    <View accessible role="timer" aria-label={text} className="flex-row" style={{ direction: 'ltr' }}>
      {/* Poppins has no tabular figures, so each character gets a fixed width. */}
      {[...text].map((character, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          className="text-center font-bold text-onAccent"
          style={{
            fontSize,
            lineHeight: fontSize * 1.4,
            width: fontSize * (character === ':' ? COLON_WIDTH : DIGIT_WIDTH),
          }}
        >
          {character}
        </Text>
      ))}
    </View>
  );
}

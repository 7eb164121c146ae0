import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { padTwoDigits } from '@/domain/dates';

const MAX_FONT_SIZE = 120;
const PAGE_WIDTH_RATIO = 0.8;
// Widths are in ems.
const DIGIT_WIDTH = 0.7;
const COLON_WIDTH = 0.3;

export function ClockDigits({ seconds, pageWidth }: { seconds: number; pageWidth: number }): ReactNode {
  const text = `${padTwoDigits(Math.floor(seconds / 60))}:${padTwoDigits(seconds % 60)}`;
  const textWidth = (text.length - 1) * DIGIT_WIDTH + COLON_WIDTH;
  const fontSize = Math.min(MAX_FONT_SIZE, (pageWidth * PAGE_WIDTH_RATIO) / textWidth);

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

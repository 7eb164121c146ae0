import { type RouteProp, useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Backdrop } from '@/components/focus/Backdrop';
import { FocusClock } from '@/components/focus/FocusClock';
import { FocusControls } from '@/components/focus/FocusControls';
import { LengthPicker } from '@/components/focus/LengthPicker';
import { ReminderProblemBanner } from '@/components/reminders/ReminderProblemBanner';
import { SubjectSheet } from '@/components/subjects/SubjectSheet';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ToastExclusion } from '@/components/ui/ToastExclusion';
import { countSessionsOn, findCurrentSession, getFocusPhase, TIMER_PRESETS } from '@/domain/focus/sessions';
import { describeSubject } from '@/formatting/describeSubject';
import { joinDetails } from '@/formatting/descriptions';
import { useToday } from '@/hooks/useClock';
import { useActions, usePlannerState, useTable } from '@/hooks/usePlanner';
import { useSubject } from '@/hooks/useSubjects';

import type { TabParams } from '../navigation/routes';

export function FocusScreen({ route: { params } }: { route: RouteProp<TabParams, 'Focus'> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startSession, updateSettings } = useActions();
  const sessions = useTable('sessions');
  const session = findCurrentSession(sessions);
  const phase = usePlannerState((state) => getFocusPhase(session, state.now));
  const isIdle = phase === 'idle';
  const sessionCount = countSessionsOn(sessions, useToday());
  const lengths = useTable('settings').timerLengths ?? TIMER_PRESETS[0];
  const background = useTable('backgrounds').find(({ selected }) => selected);
  const [nextSubjectId, setNextSubjectId] = useState<string | null>(null);
  const [isChoosingSubject, setIsChoosingSubject] = useState(false);
  const subject = useSubject(isIdle ? nextSubjectId : session?.subjectId);
  const subjectName = subject && describeSubject(subject);
  const pageAspectRatio = useRef<number>(undefined);

  // The tab bar clears a tab's params, so a requested subject is copied into state.
  const [appliedParams, setAppliedParams] = useState<TabParams['Focus']>();
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setNextSubjectId(params.subjectId);
  }

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => {
        pageAspectRatio.current = layout.width / layout.height;
      }}
    >
      <Backdrop source={background} />
      <Screen isTab>
        <View className="min-h-16 justify-end">
          {!isIdle && <ReminderProblemBanner channel="focus" />}
          {isIdle && (
            <LengthPicker lengths={lengths} onChange={(timerLengths) => updateSettings({ timerLengths })} />
          )}
        </View>
        <View className="grow items-center justify-center">
          <Text role="heading" variant="heading" tone="onAccent" className="text-center">
            {joinDetails([t(`focus.phase.${phase}`), !isIdle && subjectName])}
          </Text>
          <FocusClock session={session} lengths={lengths} />
          <Text variant="detail" tone="onAccent" className="mb-8 text-center">
            {t('focus.todayCount', { count: sessionCount })}
          </Text>
          <FocusControls phase={phase} onStart={() => startSession(lengths, nextSubjectId)} />
        </View>
        <ToastExclusion className="flex-row flex-wrap justify-center gap-2">
          {isIdle && (
            <Button
              variant="glass"
              icon="pricetag-outline"
              label={subjectName ?? t('common.noSubject')}
              onPress={() => setIsChoosingSubject(true)}
            />
          )}
          <Button
            variant="glass"
            icon="image-outline"
            label={t('backgrounds.title')}
            onPress={() => navigation.navigate('Backgrounds', { pageAspectRatio: pageAspectRatio.current })}
          />
        </ToastExclusion>
      </Screen>
      {isChoosingSubject && (
        <SubjectSheet
          nullChoice={{ label: t('common.noSubject'), icon: 'remove' }}
          onSelect={setNextSubjectId}
          onClose={() => setIsChoosingSubject(false)}
        />
      )}
    </View>
  );
}

export const achievementStrings = {
  achievements: {
    title: 'Achievements',
    unlocked: 'Achievement unlocked',
    unlockedOn: 'Unlocked {{date}}',
    progress: '{{progress}} of {{target}}',
    firstStep: { title: 'First Step', description: 'Add your first assignment' },
    onTopOfIt: { title: 'On Top of It', description: 'Complete 10 assignments' },
    earlyBird: { title: 'Early Bird', description: 'Complete 5 more than a day early' },
    marksman: { title: 'Marksman', description: 'Log 10 marks' },
    deepFocus: { title: 'Deep Focus', description: 'Complete 5 focus sessions' },
    focusMarathon: { title: 'Focus Marathon', description: 'Focus for 10 hours in total' },
    streak: { title: 'Streak', description: 'Complete something 7 days in a row' },
  },
  tips: { title: 'Study Tips', planning: 'Planning', focus: 'Focus', exams: 'Exams', wellbeing: 'Wellbeing' },
} as const;

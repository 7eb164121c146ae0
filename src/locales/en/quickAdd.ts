export const quickAddStrings = {
  quickAdd: {
    label: 'Quick add',
    placeholder: 'Add: Maths sheet fri 5pm',
    submit: 'Add this',
    title: 'Title: {{title}}',
    alternativeDate: 'Or {{date}}',
    noReminder: 'No reminder',
    thisEvening: 'This evening',
    pickDate: 'Pick a date',
    question: { subjectId: 'Which subject?', dueDate: 'When is it due?' },
  },
  lessons: {
    nextLesson: 'Next lesson · {{day}}',
    lessonAfter: 'Lesson after · {{day}}',
  },
} as const;

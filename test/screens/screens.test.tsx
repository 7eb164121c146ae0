import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';

import { buildAssignment, buildCanvasTerm, buildMark, buildSubjects } from '../support/builders';
import { openTab, pressControl, renderApp } from './renderApp';

const TABLES = { assignments: [buildAssignment()], marks: [buildMark()] };

function performAction(name, actionName) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', { nativeEvent: { actionName } });
}

test.each([
  ['Assignments', 'Assignments', [], 'This week'],
  ['Assignment Edit', 'Assignments', [/^Algebra sheet/], 'Edit assignment'],
  ['Calendar', 'Calendar', [], 'March 2027'],
  ['Marks', 'Marks', [], 'Overall average'],
  ['Subject Marks', 'Marks', [/^Maths/], 'Weighted average'],
  ['Mark Edit', 'Marks', [/^Maths/, /^Quiz/], 'Edit mark'],
  ['Finals Calculator', 'Marks', ['Finals Calculator'], 'Target (%)'],
  ['Focus', 'Focus', ['Start'], 'Focusing'],
  ['Backgrounds', 'Focus', ['Background'], 'Ocean'],
  ['Crop Photo', 'Focus', ['Background', 'Add a photo'], 'Crop photo'],
  ['More', 'More', [], 'Your studies'],
  ['Subjects', 'More', ['Subjects'], 'Add subject'],
  ['Lesson Days', 'More', ['Subjects', /^Lesson days/], 'Two-week timetable'],
  ['Subject Edit', 'More', ['Subjects', 'Maths'], 'Edit subject'],
  ['Calendar Import', 'More', ['Import a school calendar', 'Choose a calendar file'], 'Import 2 items'],
  ['Achievements', 'More', ['Achievements'], 'Focus Marathon'],
  ['Study Tips', 'More', ['Study Tips'], 'Wellbeing'],
  ['Tip', 'More', ['Study Tips', 'Count sleep as study'], 'After a bad night'],
  ['Settings', 'More', ['Settings'], 'Termlark 1.2.3'],
  ['Upcoming Reminders', 'More', ['Settings', 'Upcoming reminders'], /11 Mar, 08:00 · Maths/],
  ['Privacy', 'More', ['Privacy'], 'Removing everything'],
])('%s renders', async (_screenName, tabName, buttonNames, expectedText) => {
  await renderApp(TABLES, (phone) => phone.setPickedFile(buildCanvasTerm(2)));
  await openTab(tabName);
  for (const name of buttonNames) await pressControl(name);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('Onboarding renders', async () => {
  await renderApp({}, (phone) => phone.actions.eraseAllData());
  expect(screen.getByText('Welcome to Termlark')).toBeOnTheScreen();
});

test('Recovery renders', async () => {
  await renderApp(TABLES, (phone) => phone.storage.failOperations('read'));
  expect(screen.getByText('1 subject, 1 assignment, 1 mark')).toBeOnTheScreen();
});

describe('with a screen reader', () => {
  test('the delete action announces its toast', async () => {
    await renderApp(TABLES);
    performAction(/^Algebra sheet/, 'delete');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Deleted Algebra sheet');
  });

  test('an action opens the quick actions', async () => {
    await renderApp(TABLES);
    performAction(/^Algebra sheet/, 'quickActions');
    expect(await screen.findByRole('button', { name: 'Postpone 1 day' })).toBeOnTheScreen();
  });

  test('an action reorders subjects', async () => {
    await renderApp({ ...TABLES, subjects: buildSubjects('Maths', 'Art') });
    await openTab('More');
    await pressControl('Subjects');
    performAction('Art', 'moveUp');
    expect(screen.getAllByRole('button', { name: /^(Maths|Art)$/ })[0]).toHaveAccessibleName('Art');
  });
});

if (Platform.OS === 'android') {
  describe('Android Back', () => {
    const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    test('closes a dialog and leaves its screen open', async () => {
      await renderApp(TABLES);
      await pressControl(/^Algebra sheet/);
      await pressControl('Delete assignment');
      await pressBack();
      expect(screen.queryByText('Delete this assignment?')).toBeNull();
      expect(screen.getByText('Edit assignment')).toBeOnTheScreen();
    });

    test('asks before dropping unsaved changes', async () => {
      await renderApp(TABLES);
      await pressControl(/^Algebra sheet/);
      await act(async () => fireEvent.changeText(screen.getByLabelText('Title'), 'Changed'));
      await pressBack();
      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });

    test('closes search', async () => {
      await renderApp(TABLES);
      await pressControl('Search');
      await pressBack();
      expect(screen.getByLabelText('Quick add')).toBeOnTheScreen();
    });
  });
}

test('a row tells screen readers that it is overdue', async () => {
  await renderApp({ assignments: [buildAssignment({ dueDate: '2027-03-09' })] });
  expect(screen.getByRole('button', { name: /^Algebra sheet.*Overdue/ })).toBeOnTheScreen();
});

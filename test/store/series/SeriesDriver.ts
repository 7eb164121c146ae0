import { createDraft } from '@/domain/assignments/draft';
import { mergeRepeatChanges, planRepeatChange } from '@/domain/assignments/repeatChange';

import { buildSubjects } from '../../support/builders';
import { launchPhone } from '../../support/FakePhone';

/** Operates the only series of a planner. Its methods take days of 2027, such as `03-15`. */
export class SeriesDriver {
  constructor(phone) {
    this.phone = phone;
  }

  get actions() {
    return this.phone.actions;
  }

  get row() {
    return this.phone.tables.series[0];
  }

  listDays(matches = () => true) {
    return this.phone.tables.assignments
      .filter(matches)
      .map(({ dueDate }) => dueDate.slice(5))
      .sort();
  }

  getOccurrence(day) {
    return this.phone.tables.assignments.find(({ dueDate }) => dueDate === `2027-${day}`);
  }

  editOccurrence(day, changes, scope = 'single') {
    this.actions.updateAssignment(this.getOccurrence(day).id, changes, scope);
  }

  moveOccurrence(day, newDay, scope = 'single') {
    this.editOccurrence(day, { dueDate: `2027-${newDay}` }, scope);
  }

  deleteOccurrence(day, scope = 'single') {
    this.actions.deleteAssignment(this.getOccurrence(day).id, scope);
  }

  completeOccurrence(day) {
    this.actions.toggleCompleted(this.getOccurrence(day).id);
  }

  extendFrom(day) {
    this.actions.extendSeries(this.getOccurrence(day).id);
  }

  getTarget(day) {
    return { series: this.row, anchor: this.getOccurrence(day), assignments: this.phone.tables.assignments };
  }

  /** Null `changes` stop the repeat. */
  changeRepeat(day, changes) {
    const target = this.getTarget(day);
    this.actions.changeRepeat(target.anchor.id, changes && mergeRepeatChanges(target, changes));
  }

  planChange(day, changes) {
    const target = this.getTarget(day);
    return planRepeatChange(target, changes && mergeRepeatChanges(target, changes), this.phone.clock.now());
  }
}

/** By default, Mondays from 15 March to 5 April, created on Wednesday 10 March. */
export async function launchSeries({
  frequency = 'weekly',
  weekdays = [1],
  firstDay = '03-15',
  lastDay = '04-05',
  ...fields
} = {}) {
  const phone = await launchPhone({ subjects: buildSubjects('Maths', 'Art') }, { now: '2027-03-10T16:00' });
  phone.actions.addAssignment(
    createDraft({
      title: 'Spelling',
      subjectId: 'maths',
      dueDate: `2027-${firstDay}`,
      reminderOffsets: [],
      repeat: { frequency, weekdays, endDate: `2027-${lastDay}` },
      ...fields,
    }),
  );
  return new SeriesDriver(phone);
}

export const FRIDAYS = { weekdays: [5], firstDay: '03-12', lastDay: '04-09' };

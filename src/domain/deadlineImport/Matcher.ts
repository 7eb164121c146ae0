import { type Due, getDueTimestamp } from '../assignments/due';
import { groupBy } from '../collections';
import type { Assignment, Tables } from '../schema';
import { getSourceDue, getSourceTitle, type SourceLink } from './links';
import type { IncomingDeadline } from './source';
import { normalizeTitle } from './titles';

/** An incoming deadline, with the title, due value and subject that the student chose. */
export interface Candidate {
  deadline: IncomingDeadline;
  link: SourceLink;
  title: string;
  due: Due;
  /** Null for a subject that does not exist yet. */
  subjectId: string | null;
  /** Neither the student nor the source chose the subject. */
  isSubjectAssumed: boolean;
  /** An earlier import offered it, and it was left out or has been deleted. */
  isDeclined: boolean;
}

export interface Match {
  assignment: Assignment;
  /** True if the source's own identifier gave the match, and false if it was inferred. */
  isCertain: boolean;
}

/** A candidate and an assignment match if they share a key. */
export interface MatchRule {
  isCertain: boolean;
  listCandidateKeys(candidate: Candidate): string[];
  listAssignmentKeys(assignment: Assignment): string[];
}

/** Two courses can share a subject, and each can have its own "Lab report". */
function hasSameCourse({ link }: Candidate, { calendarSource }: Assignment): boolean {
  return !link.course || !calendarSource?.course || link.course === calendarSource.course;
}

/** Pairs each candidate with at most one assignment, and each assignment with at most one candidate. */
export class Matcher {
  readonly matches = new Map<Candidate, Match>();
  private readonly matchedIds = new Set<string>();
  private readonly subjectWords: Map<string, string>;

  constructor(
    private readonly candidates: Candidate[],
    subjects: Tables['subjects'],
  ) {
    this.subjectWords = new Map(subjects.map(({ id, name }) => [id, ` ${normalizeTitle(name)} `]));
  }

  /** Ignores case, accents, punctuation and the subject's name, which quick add leaves in a title. */
  getTitleKey(subjectId: string, title: string): string {
    const words = ` ${normalizeTitle(title)} `.replace(this.subjectWords.get(subjectId) ?? ' ', ' ');
    return `${subjectId}\n${words.trim()}`;
  }

  matchByKey(assignments: Assignment[], rule: MatchRule): void {
    const candidates = this.listUnmatchedCandidates();
    if (candidates.length === 0) return;
    const entries = this.listUnmatched(assignments).flatMap((assignment) =>
      rule.listAssignmentKeys(assignment).map((key) => ({ key, assignment })),
    );
    if (entries.length === 0) return;
    const entriesByKey = groupBy(entries.reverse(), ({ key }) => key);

    for (const candidate of candidates) {
      for (const key of rule.listCandidateKeys(candidate)) {
        const stack = entriesByKey.get(key) ?? [];
        while (this.matchedIds.has(stack.at(-1)?.assignment.id ?? '')) stack.pop();
        const entry = stack.pop();
        if (!entry) continue;
        this.addMatch(candidate, entry.assignment, rule.isCertain);
        break;
      }
    }
  }

  /** Pairs work of one subject and title in date order, if the dates are within `getMaxDistanceMs`. */
  matchByProximity(
    assignments: Assignment[],
    now: number,
    getMaxDistanceMs: (isOnlyPair: boolean) => number,
  ): void {
    const assignmentsByKey = groupBy(this.listUnmatched(assignments), (assignment) =>
      this.getTitleKey(assignment.subjectId, getSourceTitle(assignment)),
    );
    if (assignmentsByKey.size === 0) return;
    const candidatesByKey = groupBy(
      this.listUnmatchedCandidates().filter(
        ({ deadline, isDeclined, isSubjectAssumed }) =>
          !isDeclined &&
          !isSubjectAssumed &&
          deadline.kind !== 'other' &&
          getDueTimestamp(deadline.due) >= now,
      ),
      ({ subjectId, deadline }) => this.getTitleKey(subjectId ?? '', deadline.title),
    );

    for (const [key, titleCandidates] of candidatesByKey) {
      for (const candidates of groupBy(titleCandidates, ({ link }) => link.course).values()) {
        this.pairInOrder(candidates, assignmentsByKey.get(key) ?? [], getMaxDistanceMs);
      }
    }
  }

  private pairInOrder(
    candidates: Candidate[],
    assignments: Assignment[],
    getMaxDistanceMs: (isOnlyPair: boolean) => number,
  ): void {
    const [first] = candidates;
    if (!first) return;
    const stack = this.listUnmatched(assignments)
      .filter((assignment) => hasSameCourse(first, assignment))
      .map((assignment) => ({ assignment, timestamp: getDueTimestamp(getSourceDue(assignment)) }))
      .sort((earlier, later) => later.timestamp - earlier.timestamp);
    const maxDistanceMs = getMaxDistanceMs(
      candidates.length === 1 && stack.length === 1 && !first.deadline.isRecurring,
    );

    for (const candidate of candidates) {
      const timestamp = getDueTimestamp(candidate.deadline.due);
      while ((stack.at(-1)?.timestamp ?? Infinity) < timestamp - maxDistanceMs) stack.pop();
      const nearest = stack.at(-1);
      if (!nearest || nearest.timestamp > timestamp + maxDistanceMs) continue;
      stack.pop();
      this.addMatch(candidate, nearest.assignment, false);
    }
  }

  private listUnmatchedCandidates(): Candidate[] {
    return this.candidates.filter((candidate) => !this.matches.has(candidate));
  }

  private listUnmatched(assignments: Assignment[]): Assignment[] {
    return assignments.filter(({ id }) => !this.matchedIds.has(id));
  }

  private addMatch(candidate: Candidate, assignment: Assignment, isCertain: boolean): void {
    this.matches.set(candidate, { assignment, isCertain });
    this.matchedIds.add(assignment.id);
  }
}

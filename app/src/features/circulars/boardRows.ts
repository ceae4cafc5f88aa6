/** Filtering and grouping the recipients of a board. */

import type { CircularBoard, CircularRecipient, Person, RecipientState } from '@kairan/contract';

/** A state, or the index of a choice. */
export type AnswerFilter = RecipientState | number;

export interface DepartmentSummary {
  key: string;
  /** Any member of the department, for its name and municipality. */
  member: Person;
  recipientCount: number;
  confirmedCount: number;
  urgentCount: number;
}

const getDepartmentKey = ({ municipalityId, department }: Person) =>
  `${municipalityId}/${department}`;

export function hasUrgentAnswer({ message }: CircularBoard, { choice }: CircularRecipient) {
  return choice !== null && choice === message.circular.urgentChoice;
}

/** Urgent answers come first. The rest keep the server's order, by department and name. */
export function filterRecipients(
  board: CircularBoard,
  answerFilter?: AnswerFilter,
  departmentKey?: string,
): CircularRecipient[] {
  const matches = board.recipients
    .filter(
      ({ state, choice }) =>
        answerFilter === undefined || answerFilter === state || answerFilter === choice,
    )
    .filter(({ user }) => departmentKey === undefined || departmentKey === getDepartmentKey(user));
  return [
    ...matches.filter((recipient) => hasUrgentAnswer(board, recipient)),
    ...matches.filter((recipient) => !hasUrgentAnswer(board, recipient)),
  ];
}

export function summarizeDepartments(board: CircularBoard): DepartmentSummary[] {
  const summaries = new Map<string, DepartmentSummary>();
  for (const recipient of board.recipients) {
    const key = getDepartmentKey(recipient.user);
    const summary = summaries.get(key) ?? {
      key,
      member: recipient.user,
      recipientCount: 0,
      confirmedCount: 0,
      urgentCount: 0,
    };
    summary.recipientCount += 1;
    if (recipient.state === 'confirmed') summary.confirmedCount += 1;
    if (hasUrgentAnswer(board, recipient)) summary.urgentCount += 1;
    summaries.set(key, summary);
  }
  return [...summaries.values()];
}

export function countOutstanding({ recipients }: CircularBoard): number {
  return recipients.filter(
    ({ state, unavailableReason }) => state !== 'confirmed' && !unavailableReason,
  ).length;
}

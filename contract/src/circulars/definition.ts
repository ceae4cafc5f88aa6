/** The part of a message that makes it a circular. It cannot change after sending. */

import * as z from 'zod';
import { counter, line, time } from '../common/fields';

export const CIRCULAR_LIMITS = {
  minChoices: 2,
  maxChoices: 6,
  choiceLength: 50,
  deadlineDays: 366,
  reminderIntervalMs: 10 * 60 * 1000,
  pendingCount: 100,
};

const DAY_MS = 24 * 60 * 60 * 1000;

export const circular = z.object({
  dueAt: time.nullable(),
  choices: z.array(z.string()).describe('Empty if recipients only confirm'),
  urgentChoice: counter.nullable().describe('The index of the choice that is highlighted'),
});
export type Circular = z.infer<typeof circular>;

export const choiceText = line(CIRCULAR_LIMITS.choiceLength).min(1, 'choice_empty');

/** A past deadline is valid, because a circular may wait in an offline outbox until after it. */
function isDeadlineInRange(dueAt: string): boolean {
  return Math.abs(Date.parse(dueAt) - Date.now()) <= CIRCULAR_LIMITS.deadlineDays * DAY_MS;
}

function rejectDuplicates(choices: string[], context: z.RefinementCtx): void {
  // Bounds this quadratic search. A longer list is refused for its length.
  if (choices.length > CIRCULAR_LIMITS.maxChoices) return;
  const duplicateIndex = choices.findIndex((choice, index) => choices.indexOf(choice) < index);
  if (duplicateIndex >= 0)
    context.addIssue({ code: 'custom', path: [duplicateIndex], message: 'choice_duplicated' });
}

export const outgoingCircular = z
  .object({
    dueAt: time.refine(isDeadlineInRange, 'deadline_out_of_range').nullish(),
    choices: z
      .array(choiceText)
      .min(CIRCULAR_LIMITS.minChoices, 'choice_count_invalid')
      .max(CIRCULAR_LIMITS.maxChoices, 'choice_count_invalid')
      .superRefine(rejectDuplicates)
      .nullish(),
    urgentChoice: counter.nullish(),
  })
  .refine(
    ({ choices, urgentChoice }) =>
      typeof urgentChoice !== 'number' || urgentChoice < (choices?.length ?? 0),
    'urgentChoice must be an index of choices',
  );
export type OutgoingCircular = z.infer<typeof outgoingCircular>;

export function normalizeCircular({ dueAt, choices, urgentChoice }: OutgoingCircular): Circular {
  return {
    dueAt: dueAt ?? null,
    choices: choices ?? [],
    urgentChoice: urgentChoice ?? null,
  };
}

export function isOverdue({ dueAt }: Pick<OutgoingCircular, 'dueAt'>, now = Date.now()): boolean {
  return typeof dueAt === 'string' && Date.parse(dueAt) <= now;
}

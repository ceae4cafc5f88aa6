/** The "Ask for confirmation" form, and its conversion to and from a draft's circular. */

import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import { startOfHour } from 'date-fns/startOfHour';
import type { TFunction } from 'i18next';
import type { Control } from 'react-hook-form';
import * as z from 'zod';
import { isOverdue, outgoingCircular, type OutgoingCircular } from '@kairan/contract';

export const DEADLINE_KINDS = ['none', 'halfHour', 'oneHour', 'custom'] as const;

const RELATIVE_DEADLINE_MINUTES = { halfHour: 30, oneHour: 60 };

// The colon is optional, because a phone's number pad has none.
const TIME_PATTERN = /^([01]?\d|2[0-3]):?([0-5]\d)$/;

export interface CircularOptions {
  kind: 'confirmation' | 'safety' | 'custom';
  choices: { text: string; isUrgent?: boolean }[];
  deadlineKind: (typeof DEADLINE_KINDS)[number];
  /** Any timestamp on the day of a custom deadline. */
  dueDate: number;
  dueTime: string;
}

export type OptionsControl = Control<CircularOptions, unknown, OutgoingCircular>;

export function getPresetChoices(
  t: TFunction,
  kind: CircularOptions['kind'],
): CircularOptions['choices'] {
  if (kind === 'confirmation') return [];
  if (kind === 'custom') return [{ text: '' }, { text: '' }];
  return [
    { text: t('circulars.safety.available') },
    { text: t('circulars.safety.unavailable') },
    { text: t('circulars.safety.needHelp'), isUrgent: true },
  ];
}

export function getCircularKind({
  choices,
  urgentChoice,
}: OutgoingCircular): CircularOptions['kind'] {
  if (!choices) return 'confirmation';
  return typeof urgentChoice === 'number' ? 'safety' : 'custom';
}

export function getDefaultOptions(circular: OutgoingCircular = {}): CircularOptions {
  const dueAt = circular.dueAt ? new Date(circular.dueAt) : startOfHour(addHours(Date.now(), 3));
  return {
    kind: getCircularKind(circular),
    choices: (circular.choices ?? []).map((text, index) => ({
      text,
      isUrgent: index === circular.urgentChoice,
    })),
    deadlineKind: circular.dueAt ? 'custom' : 'none',
    dueDate: dueAt.getTime(),
    dueTime: format(dueAt, 'HH:mm'),
  };
}

/** Returns undefined without a deadline, and if `dueTime` is invalid. */
function parseDeadline({ deadlineKind, dueDate, dueTime }: CircularOptions): Date | undefined {
  if (deadlineKind === 'none') return undefined;
  if (deadlineKind !== 'custom')
    return addMinutes(Date.now(), RELATIVE_DEADLINE_MINUTES[deadlineKind]);
  const match = TIME_PATTERN.exec(dueTime.normalize('NFKC').trim());
  if (!match) return undefined;
  return set(dueDate, {
    hours: Number(match[1]),
    minutes: Number(match[2]),
    seconds: 0,
    milliseconds: 0,
  });
}

export function createOptionsSchema(t: TFunction) {
  return z.custom<CircularOptions>().transform((options, context) => {
    const addError = (path: PropertyKey[], message: string) =>
      context.addIssue({ code: 'custom', path, message });

    const dueAt = parseDeadline(options)?.toISOString();
    if (options.deadlineKind === 'custom' && !dueAt)
      addError(['dueTime'], t('circulars.form.timeInvalid'));
    if (isOverdue({ dueAt })) addError(['dueTime'], t('circulars.form.deadlinePassed'));

    const { choices } = options;
    const urgentIndex = choices.findIndex(({ isUrgent }) => isUrgent);
    const result = outgoingCircular.safeParse({
      dueAt,
      choices: choices.length > 0 ? choices.map(({ text }) => text) : undefined,
      urgentChoice: urgentIndex >= 0 ? urgentIndex : undefined,
    });
    for (const { path, message } of result.error?.issues ?? []) {
      const [field, choiceIndex = 0] = path;
      addError(field === 'choices' ? ['choices', choiceIndex, 'text'] : ['dueTime'], message);
    }
    return result.data ?? z.NEVER;
  });
}

import { useRef } from 'react';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CIRCULAR_LIMITS } from '@kairan/contract';
import { FormField } from '../../../components';
import {
  Button,
  CheckIcon,
  ChoiceCards,
  IconButton,
  ListChecksIcon,
  PlusIcon,
  ShieldCheckIcon,
  XIcon,
} from '../../../components/ui';
import { getPresetChoices, type CircularOptions, type OptionsControl } from '../optionsSchema';

const KINDS = [
  { value: 'confirmation', icon: CheckIcon },
  { value: 'safety', icon: ShieldCheckIcon },
  { value: 'custom', icon: ListChecksIcon },
] as const;

export function ChoiceFields({ control }: { control: OptionsControl }) {
  const { t } = useTranslation();
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'choices' });
  const choices = useWatch({ control, name: 'choices' });
  // Switching the kind and back restores the typed choices.
  const choicesByKind = useRef(new Map<CircularOptions['kind'], CircularOptions['choices']>());

  function selectKind(nextKind: CircularOptions['kind']) {
    if (nextKind === kind) return;
    choicesByKind.current.set(kind, choices);
    setKind(nextKind);
    replace(choicesByKind.current.get(nextKind) ?? getPresetChoices(t, nextKind));
  }

  return (
    <>
      <ChoiceCards
        label={t('circulars.form.kind')}
        value={kind}
        onChange={selectKind}
        choices={KINDS.map(({ value, icon }) => ({
          value,
          icon,
          title: t(`circulars.form.${value}`),
          description: t(`circulars.form.${value}Description`),
        }))}
      />
      {fields.map(({ id, isUrgent }, index) => (
        <FormField
          key={id}
          control={control}
          name={`choices.${index}.text`}
          label={t('circulars.form.choice', { number: index + 1 })}
          hint={isUrgent ? t('circulars.form.urgentHint') : undefined}
          limit={CIRCULAR_LIMITS.choiceLength}
          trailing={
            fields.length > CIRCULAR_LIMITS.minChoices && (
              <IconButton
                icon={XIcon}
                label={t('circulars.form.removeChoice', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      {kind !== 'confirmation' && fields.length < CIRCULAR_LIMITS.maxChoices && (
        <Button
          variant="tinted"
          size="compact"
          icon={PlusIcon}
          label={t('circulars.form.addChoice')}
          onPress={() => append({ text: '' })}
        />
      )}
    </>
  );
}

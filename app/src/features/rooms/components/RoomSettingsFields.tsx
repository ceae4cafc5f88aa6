import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ROOM_LIMITS, type RoomSettings } from '@kairan/contract';
import { FormField } from '../../../components';
import { ChoiceCards, GlobeIcon, LockIcon, Notice, UsersIcon } from '../../../components/ui';
import { useMe } from '../../../core/session';

interface Props {
  control: Control<RoomSettings>;
  /** Replaces the visibility options with the reason why this owner cannot open the room. */
  isVisibilityLocked?: boolean;
}

export function RoomSettingsFields({ control, isVisibilityLocked }: Props) {
  const { t } = useTranslation();
  const { allowCrossContact } = useMe().municipality;
  const { value, onChange } = useController({ control, name: 'visibility' }).field;
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('rooms.form.name')}
        limit={ROOM_LIMITS.nameLength}
      />
      <FormField
        control={control}
        name="description"
        label={t('rooms.form.description')}
        limit={ROOM_LIMITS.descriptionLength}
        optional
        multiline
      />
      {isVisibilityLocked ? (
        <Notice icon={LockIcon} text={t('refusals.host_municipality_only')} />
      ) : (
        <ChoiceCards
          label={t('rooms.form.visibility')}
          value={value}
          onChange={onChange}
          choices={[
            {
              value: 'open',
              icon: UsersIcon,
              title: t('rooms.form.open'),
              description: t('rooms.form.openMeans'),
            },
            {
              value: 'closed',
              icon: LockIcon,
              title: t('rooms.form.closed'),
              description: t('rooms.form.closedMeans'),
            },
          ]}
        />
      )}
      {value === 'open' && allowCrossContact && (
        <Notice variant="info" icon={GlobeIcon} text={t('rooms.form.openToOthers')} />
      )}
    </>
  );
}

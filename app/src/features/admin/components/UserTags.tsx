import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ManagedUser } from '@kairan/contract';
import { Tag } from '../../../components/ui';

const STATUS_VARIANTS = {
  active: 'success',
  invited: 'info',
  expired: 'neutral',
  removed: 'neutral',
  failed: 'danger',
  suspended: 'danger',
} as const;

interface Props {
  user: ManagedUser;
  direction: 'row' | 'column';
}

export function UserTags({ user: { role, status, invitationStatus }, direction }: Props) {
  const { t } = useTranslation();
  const displayStatus =
    invitationStatus === 'failed' || invitationStatus === 'expired' ? invitationStatus : status;
  return (
    <View style={styles[direction]}>
      {role === 'admin' && <Tag variant="accent" label={t('admin.roles.admin')} />}
      <Tag variant={STATUS_VARIANTS[displayStatus]} label={t(`admin.status.${displayStatus}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  column: { alignItems: 'flex-end', gap: 2 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ManagedUser } from '@kairan/contract';
import { Card, MailIcon, Notice, Text } from '../../../components/ui';
import { PersonAvatar } from '../../people';
import { UserTags } from './UserTags';

interface Props {
  user: ManagedUser;
}

export function UserSummaryCard({ user }: Props) {
  const { t } = useTranslation();
  return (
    <Card padded>
      <View style={styles.identity}>
        <PersonAvatar person={user} size={56} />
        <View style={styles.details}>
          <Text variant="title">{user.displayName}</Text>
          <Text variant="small" tone="inkSecond" selectable>
            {user.email}
          </Text>
          <UserTags user={user} direction="row" />
        </View>
      </View>
      {user.invitationStatus && (
        <Notice
          icon={MailIcon}
          variant={user.invitationStatus === 'failed' ? 'danger' : 'neutral'}
          text={t(`admin.user.invitation.${user.invitationStatus}`)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  details: { flex: 1, gap: 4 },
});

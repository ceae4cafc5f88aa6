/** A person's icon, enlarged, with their profile. */

import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Person } from '@kairan/contract';
import { Loaded, Page, PageScroll } from '../../../components';
import { Button, EmptyState, MessageCircleIcon, Tag, Text, UserIcon } from '../../../components/ui';
import { nameOf } from '../../../core/naming';
import { useAccount } from '../../../core/session';
import type { ScreenProps } from '../../../shared/routes';
import { PersonAvatar } from '../components/PersonAvatar';
import { formatAffiliation } from '../formatAffiliation';
import { useOpenDirectChat } from '../hooks/useOpenDirectChat';

export function PersonScreen({ route }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const query = useQuery(useAccount().people.query(route.params.userId));
  return (
    <Page title={t('people.profile')} ground="card">
      <Loaded query={query}>
        {(person) =>
          person ? (
            <PersonProfile person={person} />
          ) : (
            <EmptyState icon={UserIcon} text={t('refusals.person_not_found')} />
          )
        }
      </Loaded>
    </Page>
  );
}

function PersonProfile({ person }: { person: Person }) {
  const { t } = useTranslation();
  const { myId } = useAccount();
  const { openDirectChat, pendingUserId } = useOpenDirectChat();
  return (
    <PageScroll>
      <View style={styles.profile}>
        <View role="img" accessible aria-label={t('people.iconOf', { name: nameOf(t, person) })}>
          <PersonAvatar person={person} size={240} />
        </View>
        <View style={styles.labels}>
          <Text variant="display" centered selectable>
            {nameOf(t, person)}
          </Text>
          <Text tone="inkSecond" centered selectable>
            {formatAffiliation(person)}
          </Text>
          {person.status === 'suspended' && <Tag variant="danger" label={t('people.suspended')} />}
        </View>
        {person.status === 'active' && person.id !== myId && (
          <Button
            icon={MessageCircleIcon}
            label={t('people.startChat')}
            busy={pendingUserId !== undefined}
            onPress={() => openDirectChat(person.id)}
          />
        )}
      </View>
    </PageScroll>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', gap: 24, paddingVertical: 32 },
  labels: { maxWidth: '100%', alignItems: 'center', gap: 6 },
});

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Page, SearchField } from '../../../components';
import { MessageCircleIcon, UsersIcon } from '../../../components/ui';
import { COLUMN_WIDTH, useColors, useIsLargeText, usePaneCount } from '../../../core/theme';
import type { Routes, ScreenProps } from '../../../shared/routes';
import { MessagesTab } from '../components/MessagesTab';
import { RoomsTab } from '../components/RoomsTab';

const Tabs = createBottomTabNavigator<{ Messages: Routes['Search']; Rooms: undefined }>();

// The enclosing page already applies the safe area.
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export function SearchScreen({ route }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const { inkSecond, accentTint } = useColors();
  const [query, setQuery] = useState('');
  const isWide = usePaneCount() > 1;
  const isLargeText = useIsLargeText();

  return (
    <Page title={t('common.search')}>
      <View style={styles.field}>
        <SearchField autoFocus label={t('search.keywords')} onSearch={setQuery} />
      </View>
      <Tabs.Navigator
        backBehavior="none"
        safeAreaInsets={NO_INSETS}
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: inkSecond,
          tabBarActiveBackgroundColor: accentTint,
          tabBarLabelPosition: 'beside-icon',
          tabBarLabelStyle: styles.tabLabel,
          tabBarIconStyle: isLargeText && styles.hidden,
          ...(isWide && { tabBarPosition: 'top', tabBarStyle: styles.topTabBar }),
        }}
      >
        <Tabs.Screen
          name="Messages"
          initialParams={{ roomId: route.params?.roomId }}
          options={{
            title: t('search.messagesTab'),
            tabBarIcon: ({ color }) => <MessageCircleIcon size={21} color={color} />,
          }}
        >
          {(tab) => (
            <MessagesTab
              query={query}
              roomId={tab.route.params?.roomId}
              onRoomChange={(roomId) => tab.navigation.setParams({ roomId })}
            />
          )}
        </Tabs.Screen>
        <Tabs.Screen
          name="Rooms"
          options={{
            title: t('search.roomsTab'),
            tabBarIcon: ({ color }) => <UsersIcon size={21} color={color} />,
          }}
        >
          {() => <RoomsTab query={query} />}
        </Tabs.Screen>
      </Tabs.Navigator>
    </Page>
  );
}

const styles = StyleSheet.create({
  field: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: 6,
  },
  topTabBar: {
    width: '100%',
    maxWidth: COLUMN_WIDTH - 32,
    alignSelf: 'center',
    marginBottom: 6,
    backgroundColor: 'transparent',
    elevation: 0,
  },
  hidden: { display: 'none' },
  tabLabel: { fontFamily: 'System', fontSize: 14, fontWeight: '600' },
});

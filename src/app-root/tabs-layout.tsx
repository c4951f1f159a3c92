import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { router, withLayoutContext } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Avatar } from '@/components/avatar';
import { BrandHeader } from '@/components/brand-header';
import { PillTabBar } from '@/components/pill-tab-bar';
import { Screen } from '@/components/screen';
import { useTranslation } from '@/lib/i18n';
import { useCurrentUser } from '@/lib/session';

const TopTabs = withLayoutContext(createMaterialTopTabNavigator().Navigator);

export function TabsLayout(): ReactNode {
  const t = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen edges={['top', 'left', 'right']}>
      <BrandHeader
        right={
          <Pressable
            role="button"
            aria-label={t('common.openProfile')}
            onPress={() => router.navigate('/profile')}
            className="p-1 active:opacity-70"
          >
            <Avatar name={user.displayName} size={36} />
          </Pressable>
        }
      />
      <TopTabs
        tabBar={(props) => <PillTabBar {...props} />}
        screenOptions={{ lazy: true, sceneStyle: { backgroundColor: 'transparent' } }}
      >
        <TopTabs.Screen name="index" options={{ title: t('common.tabs.schedule') }} />
        <TopTabs.Screen name="recordings" options={{ title: t('common.tabs.recordings') }} />
        <TopTabs.Screen name="homework" options={{ title: t('common.tabs.homework') }} />
        <TopTabs.Screen name="mentor" options={{ title: t('common.tabs.mentor') }} />
        <TopTabs.Screen name="profile" options={{ title: t('common.tabs.profile') }} />
      </TopTabs>
    </Screen>
  );
}

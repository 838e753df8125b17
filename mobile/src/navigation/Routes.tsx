import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  CommonActions,
  StackActions,
  useNavigation,
  useNavigationState,
  type NavigationState,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { isSheet, PAGE_NAMES, PAGES, TAB_NAMES, type PageName, type TabName } from '@/constants/routes';
import { useIsWide } from '@/hooks/useIsWide';
import { useMotion } from '@/hooks/useMotion';
import { Covered } from './Covered';
import { RouteScreen } from './RouteScreen';
import { Sidebar } from './Sidebar';
import { RootStack } from './stackWithSheets';
import { TabBar } from './TabBar';
import { useExampleSwitch } from './useExampleSwitch';

const FIRST_TAB: TabName = 'Portfolio';
const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();

function TabScene({ name, children }: { name: TabName; children: ReactNode }): ReactElement {
  const showing = useNavigationState((state) => state.routes[state.index]?.name === name);
  return <Covered covered={!showing}>{children}</Covered>;
}

function TabScreens(): ReactElement {
  const wide = useIsWide();
  return (
    <Tabs.Navigator
      initialRouteName={FIRST_TAB}
      backBehavior="history"
      detachInactiveScreens={Platform.OS !== 'web'}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => !wide && <TabBar {...props} />}
      screenLayout={({ route, children }) => <TabScene name={route.name}>{children}</TabScene>}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} component={RouteScreen} />
      ))}
    </Tabs.Navigator>
  );
}

/** On wide screens the tabs stand at the side, and stay there while a page is open. */
function Shell({ state, children }: { state: NavigationState; children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  useExampleSwitch();
  const tabs = state.routes[0]?.state;
  const page = state.routes.findLast(({ name }) => name in PAGES && !isSheet(name));
  const showingTab = (tabs?.routes[tabs.index ?? 0]?.name ?? FIRST_TAB) as TabName;
  const active = page ? PAGES[page.name as PageName].tab : showingTab;

  function choose(tab: TabName): void {
    if (state.routes.length > 1) navigation.dispatch(StackActions.popToTop());
    navigation.dispatch(CommonActions.navigate('Tabs', { screen: tab }));
  }
  return (
    <View style={styles.shell}>
      {useIsWide() && <Sidebar active={active} onChoose={choose} />}
      <View style={styles.pages}>{children}</View>
    </View>
  );
}

export function Routes(): ReactElement {
  const animation = useMotion() ? 'default' : 'none';
  return (
    <RootStack.Navigator
      screenOptions={{ headerShown: false, animation }}
      layout={({ state, children }) => <Shell state={state}>{children}</Shell>}
    >
      <RootStack.Screen name="Tabs" component={TabScreens} />
      {PAGE_NAMES.map((name) => (
        <RootStack.Screen key={name} name={name} component={RouteScreen} />
      ))}
    </RootStack.Navigator>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  pages: { flex: 1 },
});

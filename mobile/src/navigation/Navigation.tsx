import { DarkTheme, DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { ConfirmHost } from '@/components/ui/confirm';
import { UnderOverlays } from '@/components/ui/Overlay';
import { usePalette } from '@/components/ui/theme';
import { linking } from './links';
import { Routes } from './Routes';
import { t } from './strings';

export function Navigation({ initialState }: { initialState?: InitialState }): ReactElement {
  const { dark, page } = usePalette();
  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      linking={initialState ? undefined : linking}
      initialState={initialState}
      theme={{ ...base, colors: { ...base.colors, background: page } }}
      documentTitle={{
        formatter: (options) => (options?.title ? t('pageTitle', { title: options.title }) : t('app')),
      }}
    >
      <Portal.Host>
        <UnderOverlays>
          <Routes />
        </UnderOverlays>
        <ConfirmHost />
      </Portal.Host>
    </NavigationContainer>
  );
}

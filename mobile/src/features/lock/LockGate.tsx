import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState, BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { StandaloneScreen } from '@/components/screens/StandaloneScreen';
import { unreachable } from '@/components/ui/Overlay';
import { Blank } from '@/components/ui/states';
import { DEVICE_CAN_LOCK, hideFromAppSwitcher } from '@/services/deviceLock';
import { appLock, followAppState, unlock, useLock } from '@/store/lock';
import { t } from './strings';

const askToUnlock = (): void => void unlock(t('unlockPrompt'));

function LockedScreen(): ReactElement {
  useEffect(() => {
    Keyboard.dismiss();
    // Back would otherwise close sheets and screens behind the lock.
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => back.remove();
  }, []);
  const action = { label: t('unlock'), icon: 'unlock-alt', onPress: askToUnlock } as const;
  return <Blank icon="lock" title={t('locked')} message={t('how')} action={action} />;
}

/** Draws nothing of its children while locked or in the app switcher. Once shown, they keep their state. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const on = appLock.useValue() && DEVICE_CAN_LOCK;
  const locked = useLock((state) => state.locked);
  const away = useLock((state) => state.away);
  const [opened, setOpened] = useState(!locked);
  if (!locked && !opened) setOpened(true);

  useEffect(() => {
    if (!DEVICE_CAN_LOCK) return;
    const changes = AppState.addEventListener('change', (status) =>
      followAppState(status, t('unlockPrompt')),
    );
    if (useLock.getState().locked) askToUnlock();
    return () => changes.remove();
  }, []);
  useEffect(() => (on ? hideFromAppSwitcher() : undefined), [on]);

  const covered = locked || (on && away);
  return (
    <View style={styles.fill}>
      <View collapsable={false} style={[styles.fill, covered && styles.hidden]} {...unreachable(covered)}>
        {opened && children}
      </View>
      {covered && (
        <StandaloneScreen>
          {locked ? <LockedScreen /> : <Blank icon="lock" title={t('appName')} />}
        </StandaloneScreen>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Not `display: none`: lists would lose their size and their scroll position.
  hidden: { opacity: 0, pointerEvents: 'none' },
});

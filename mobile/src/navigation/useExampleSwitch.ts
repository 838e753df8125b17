import { CommonActions, useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { withdrawQuestion } from '@/components/ui/confirm';
import { showToast } from '@/components/ui/toast';
import { t, useInExample } from '@/services/example';

/** No page, question or Undo that was about one set of records outlasts a switch to the other. */
export function useExampleSwitch(): void {
  const navigation = useNavigation();
  const inExample = useInExample();
  const shown = useRef(inExample);
  useLayoutEffect(() => {
    if (shown.current === inExample) return;
    shown.current = inExample;
    withdrawQuestion();
    navigation.dispatch(CommonActions.reset({ routes: [{ name: 'Tabs' }] }));
    showToast({ message: t(inExample ? 'entered' : 'left') });
  }, [inExample, navigation]);
}

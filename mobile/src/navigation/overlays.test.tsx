import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { showToast } from '@/components/ui/toast';
import { plugInStandIn } from '@/hooks/queries/testing/plugInStandIn';
import { resetStore } from '@/store/testing/resetStore';
import { pass, press, renderApp } from './testing/renderApp';

const keyboard = (name: string, screenY: number) =>
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { screenY, height: 844 - screenY } }));

beforeEach(async () => {
  resetStore();
  plugInStandIn();
  await renderApp('More');
});

test('a sheet that opens while the keypad is up stands above it, until it goes', async () => {
  keyboard('keyboardDidShow', 544);
  await press(/Tax rates/);
  const sheet = screen.getByTestId('above-keyboard');
  fireEvent(sheet, 'layout', { nativeEvent: { layout: { height: 844 } } });
  expect(within(sheet).getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  expect(sheet).toHaveStyle({ paddingBottom: 300 });

  keyboard('keyboardDidHide', 844);
  expect(sheet).toHaveStyle({ paddingBottom: 0 });
});

test('the spot of the last tap is covered for half a second as a dialog opens, and as it closes', async () => {
  const patch = () => screen.queryByTestId('second-tap-guard');
  async function tap(name, pageX, pageY) {
    const root = screen.UNSAFE_root.find(({ props }) => props.onStartShouldSetResponderCapture);
    root.props.onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY } });
    await press(name);
  }

  await tap(/Delete all data/, 248, 448);
  await pass(499);
  expect(patch()).toHaveStyle({ left: 200, top: 400, width: 96, height: 96 });
  await pass(1);
  expect(patch()).toBeNull();

  await tap('Cancel', 148, 548);
  expect(patch()).toHaveStyle({ left: 100, top: 500 });
});

test('a toast raised in a sheet shows there, moves to the page, and keeps its time', async () => {
  await press(/Tax rates/);
  act(() => showToast({ message: 'Done' }));
  await pass(2000);
  expect(within(screen.getByTestId('above-keyboard')).getByText('Done')).toBeOnTheScreen();
  await press('Close');
  expect(screen.getByText('Done')).toBeOnTheScreen();
  await pass(1000);
  expect(screen.queryByText('Done')).toBeNull();
});

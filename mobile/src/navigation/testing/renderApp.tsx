import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TAB_NAMES } from '@/constants/routes';
import { App } from '../App';

/** Lets time go by. It otherwise stands still, but for `findBy` and `waitFor`. */
export const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** The whole app, opened on a tab or on a page above the portfolio. */
export async function renderApp(name = 'Portfolio', params?) {
  const routes = TAB_NAMES.includes(name)
    ? [{ name: 'Tabs', state: { routes: [{ name }] } }]
    : [{ name: 'Tabs' }, { name, params }];
  render(<App initialState={{ routes }} />);
  await pass(0);
}

export async function press(name, role = 'button') {
  const target = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(target));
}

export async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function pickDate(label, day) {
  await press(label);
  await act(async () =>
    fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, new Date(`${day}T12:00`)),
  );
  if (screen.queryByRole('button', { name: 'Done' })) await press('Done');
}

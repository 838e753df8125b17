import { fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { LineChart } from './LineChart';

const DAYS = ['Monday', 'Tuesday', 'Wednesday'];

beforeEach(() => {
  render(
    <LineChart
      summary="Value over three days"
      panels={[{ series: [{ label: 'Value', values: [10, 30, 20] }], formatValue: (value) => `$${value}` }]}
      formatPosition={String}
      titleAt={(index) => DAYS[index]}
    />,
  );
});

test('a held finger reads the nearest point, and the reading stays when it lifts', async () => {
  fireGestureHandler(getByGestureTestId('chart-hold'), [{ x: 5000 }]);
  expect(await screen.findByTestId('chart-reading')).toHaveTextContent('WednesdayValue$20');
});

test('a screen reader steps through the points', () => {
  const step = (actionName) =>
    fireEvent(screen.getByLabelText('Value over three days'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  step('decrement');
  step('decrement');
  expect(screen.getByLabelText('Value over three days')).toHaveAccessibilityValue({
    text: 'Tuesday, Value $30',
  });
});

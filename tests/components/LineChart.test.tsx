import { fireEvent, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';

import { LineChart } from '../../src/components';
import { computeTicks } from '../../src/utils/chartScale';
import { renderComponent } from './renderComponent';

function renderChart(points) {
  renderComponent(
    <LineChart label="Earth resistance" unit="Ω" series={[{ label: 'North pit', points }]} />,
  );
  fireEvent(screen.getByLabelText('Earth resistance'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
}

test.each([
  [
    [6.1, 12.8],
    [0, 5, 10, 15],
  ],
  [[0], [0, 0.5, 1]],
  [
    [-34, 20],
    [-40, -20, 0, 20],
  ],
])('the axis of %j has the ticks %j', (values, expectedTicks) => {
  expect(computeTicks(values)).toEqual(expectedTicks);
});

test('the legend gives the latest value, whatever the order of the points', () => {
  renderChart([
    { time: '2026-05-14', value: 8.9 },
    { time: '2025-05-14', value: 6.1 },
  ]);

  expect(screen.getByText('North pit · 8.9 Ω')).toBeOnTheScreen();
});

test('a single point is drawn in the middle of the plot', () => {
  renderChart([{ time: '2026-05-14', value: 8.9 }]);

  expect(screen.UNSAFE_getByType(Circle).props.cx).toBe(170);
});

import {
  buildEseLayout,
  floorMargin,
  suggestMastOffset,
} from '../../../src/utils/studies/eseLayout';
import { createPlanProjection, selectScaleLength } from '../../../src/utils/studies/planProjection';

const values = {
  masts: [{ eastM: '0', northM: '0' }],
  points: [
    { eastM: '60', northM: '0' },
    { eastM: '150', northM: '10' },
  ],
};
const calculation = {
  masts: [{ rpM: 50 }],
  points: [
    { isCovered: false, marginM: -10 },
    { isCovered: false, marginM: -100 },
  ],
};

test('results are dropped when a point was removed after they were computed', () => {
  const layout = buildEseLayout({ ...values, points: values.points.slice(1) }, calculation);

  expect(layout.points[0].result).toBeUndefined();
});

test('a new rod starts on the point with the lowest margin', () => {
  expect(suggestMastOffset(buildEseLayout(values, calculation))).toEqual({
    eastM: 150,
    northM: 10,
  });
});

test('a margin is never rounded in favor of the design', () => {
  expect([-0.02, 0.19].map(floorMargin)).toEqual([-0.1, 0.1]);
});

test('the plan fits the circles and points, with north up', () => {
  const { projectOffset } = createPlanProjection(buildEseLayout(values, calculation), {
    width: 420,
    height: 420,
    padding: 10,
  });

  expect(projectOffset({ eastM: -50, northM: 0 })).toEqual({ x: 10, y: 210 });
  expect(projectOffset({ eastM: 150, northM: 10 })).toEqual({ x: 410, y: 190 });
});

test('the plan of a lone rod without a result has a finite scale', () => {
  const layout = buildEseLayout({ ...values, points: [] }, undefined);

  expect(createPlanProjection(layout, { width: 100, height: 100, padding: 0 }).unitsPerMeter).toBe(
    5,
  );
});

test('the scale bar has a round length', () => {
  expect([19, 32, 99, 100].map(selectScaleLength)).toEqual([10, 20, 50, 100]);
});

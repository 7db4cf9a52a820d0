import { Matrix, solve } from 'ml-matrix';
import type { Point } from '../../inference/ocr/region';
import { computeSum } from '../../inference/ocr/statistics';

/** A monomial x^xPower × y^yPower, and the expected size of its coefficient in line heights. */
export type WarpTerm = [xPower: number, yPower: number, deviation: number];
export type PointPair = [Point, Point];

/** Line heights. */
const MEASUREMENT_DEVIATION = 0.12;
const REWEIGHTING_COUNT = 4;

/**
 * Fits a polynomial correction of y under which both points of each pair get the same value, by
 * ridge regression with Cauchy weights against wrong pairs. Points lie within `radius` of the origin.
 */
export function fitWarp(
  pairs: PointPair[],
  terms: WarpTerm[],
  radius: number,
): (point: Point) => number {
  const evaluateTerms = ({ x, y }: Point): number[] =>
    terms.map(([xPower, yPower]) => (x / radius) ** xPower * (y / radius) ** yPower);
  const differences = pairs.map(([first, second]) => {
    const firstValues = evaluateTerms(first);
    return evaluateTerms(second).map((value, index) => value - firstValues[index]);
  });
  const priorRows = Matrix.diag(terms.map(([, , deviation]) => 1 / deviation)).to2DArray();

  let coefficients = terms.map(() => 0);
  const applyWarp = (point: Point): number =>
    point.y - computeSum(evaluateTerms(point).map((value, index) => value * coefficients[index]));
  for (let iteration = 0; iteration < REWEIGHTING_COUNT; iteration++) {
    const weights = pairs.map(([first, second]) => {
      const residual = iteration === 0 ? 0 : applyWarp(second) - applyWarp(first);
      return 1 / Math.hypot(MEASUREMENT_DEVIATION, residual);
    });
    const rows = differences.map((row, index) => row.map((value) => value * weights[index]));
    const targets = pairs.map(([first, second], index) => (second.y - first.y) * weights[index]);
    coefficients = solve(
      [...rows, ...priorRows],
      Matrix.columnVector([...targets, ...terms.map(() => 0)]),
    ).to1DArray();
  }
  return applyWarp;
}

import { z } from 'zod';

/** The longest periods still settle within the thousand earlier bars that a chart asks for. */
export const INDICATOR_PARAMETERS = {
  ema: [{ name: 'period', min: 2, max: 200, usual: 20 }],
  bollinger: [
    { name: 'period', min: 2, max: 200, usual: 20 },
    { name: 'deviations', min: 0.5, max: 5, usual: 2, fractional: true },
  ],
  macd: [
    { name: 'fast', min: 2, max: 100, usual: 12 },
    { name: 'slow', min: 3, max: 200, usual: 26 },
    { name: 'signal', min: 2, max: 100, usual: 9 },
  ],
  rsi: [{ name: 'period', min: 2, max: 100, usual: 14 }],
  kdj: [
    { name: 'period', min: 2, max: 100, usual: 9 },
    { name: 'kSmoothing', min: 1, max: 30, usual: 3 },
    { name: 'dSmoothing', min: 1, max: 30, usual: 3 },
  ],
} as const;

export type IndicatorName = keyof typeof INDICATOR_PARAMETERS;
export const INDICATOR_NAMES = Object.keys(INDICATOR_PARAMETERS) as IndicatorName[];

export interface Parameter {
  name: (typeof INDICATOR_PARAMETERS)[IndicatorName][number]['name'];
  min: number;
  max: number;
  usual: number;
  fractional?: boolean;
}

export type ParameterProblem = 'outOfRange' | 'slowNotAboveFast';

/** For each of the indicator's values, in order, what is wrong with it. */
export function checkParameters(name: IndicatorName, values: readonly number[]): (ParameterProblem | null)[] {
  const parameters: readonly Parameter[] = INDICATOR_PARAMETERS[name];
  return parameters.map((parameter, index) => {
    const value = values[index] ?? NaN;
    const inRange = value >= parameter.min && value <= parameter.max;
    if (!inRange || !(parameter.fractional || Number.isInteger(value))) return 'outOfRange';
    return parameter.name === 'slow' && value <= values[0]! ? 'slowNotAboveFast' : null;
  });
}

export const indicatorSettingsSchema = z
  .record(z.enum(INDICATOR_NAMES), z.object({ on: z.boolean(), values: z.array(z.number()) }))
  .refine((settings) =>
    INDICATOR_NAMES.every((name) => !checkParameters(name, settings[name].values).some(Boolean)),
  );
export type IndicatorSettings = z.infer<typeof indicatorSettingsSchema>;

export const USUAL_INDICATORS = Object.fromEntries(
  INDICATOR_NAMES.map((name) => [
    name,
    { on: false, values: INDICATOR_PARAMETERS[name].map(({ usual }) => usual) },
  ]),
) as IndicatorSettings;

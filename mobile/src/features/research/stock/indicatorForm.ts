import { z } from 'zod';
import { typedDecimal } from '@/components/form/rules';
import {
  checkParameters,
  INDICATOR_NAMES,
  INDICATOR_PARAMETERS,
  USUAL_INDICATORS,
  type IndicatorName,
  type IndicatorSettings,
  type Parameter,
  type ParameterProblem,
} from '@/lib/indicators/settings';
import { format } from '@/services/locale';
import { t } from './strings';

function forEachIndicator<Value>(make: (name: IndicatorName) => Value): Record<IndicatorName, Value> {
  return Object.fromEntries(INDICATOR_NAMES.map((name) => [name, make(name)])) as Record<
    IndicatorName,
    Value
  >;
}

function describeProblem(problem: ParameterProblem, { min, max, fractional }: Parameter): string {
  if (problem === 'slowNotAboveFast') return t(problem);
  return t(fractional ? 'inRange' : 'wholeInRange', { min: format.quantity(min), max: format.quantity(max) });
}

export const indicatorFormSchema = z.object(
  forEachIndicator((name) =>
    z.object({ on: z.boolean(), values: z.array(z.string()) }).transform(({ on, values: typed }, context) => {
      const values = typed.map((text) => typedDecimal(text)?.toNumber() ?? NaN);
      const problems = checkParameters(name, values);
      // The fields of an indicator that is off are hidden, so they cannot hold up the others.
      if (!on && problems.some(Boolean)) return USUAL_INDICATORS[name];
      problems.forEach((problem, index) => {
        if (!problem) return;
        const message = describeProblem(problem, INDICATOR_PARAMETERS[name][index]!);
        context.addIssue({ code: 'custom', path: ['values', index], message });
      });
      return { on, values };
    }),
  ),
);
export type IndicatorForm = z.input<typeof indicatorFormSchema>;

export function toIndicatorForm(settings: IndicatorSettings): IndicatorForm {
  return forEachIndicator((name) => ({
    on: settings[name].on,
    values: settings[name].values.map(format.editable),
  }));
}

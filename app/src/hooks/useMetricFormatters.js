import { createMetricFormatters } from '../utils/createMetricFormatters';
import { useFormatters } from './useFormatters';

/** Returns useFormatters together with the formatters for metrics and periods. */
export function useMetricFormatters() {
  const formatters = useFormatters();
  return { ...formatters, ...createMetricFormatters(formatters) };
}

/** The brand's accent marks a chart's one highlighted value. */
export const CHART_COLOURS = { bar: '#8E98F0', line: '#5563E0', area: '#EEF0FE' };

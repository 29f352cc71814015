/** Returns the translation options for a benchmark. One without a name is the previous period. */
export const getBenchmarkTextOptions = ({ name }) => (name ? { name } : { context: 'previous' });

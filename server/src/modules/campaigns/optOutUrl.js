// As long as the tokens of the SQL function generate_opt_out_token.
const SAMPLE_TOKEN = 'Xk4Tq9Lm2Rw7';

export const buildOptOutUrl = (config, token) => `${config.publicUrl}/u/${token}`;

export const buildSampleOptOutUrl = (config) => buildOptOutUrl(config, SAMPLE_TOKEN);

export const HEADLINE_METRICS = [
  'sales_count',
  'conversion_rate',
  'test_drive_rate',
  'registration_count',
];

export const SALES_METRICS = ['sales_count', 'new_sales_count', 'used_sales_count'];

export const REGISTRATION_METRICS = [
  'registration_count',
  'new_registration_count',
  'used_registration_count',
];

export const TREND_METRICS = [...SALES_METRICS, ...REGISTRATION_METRICS, 'conversion_rate'];

export const KPI_METRICS = [
  ...TREND_METRICS,
  'sales_amount',
  'unregistered_count',
  'prospect_count',
  'test_drive_rate',
];

export const TEAM_METRICS = [
  'activity_count',
  'test_drive_count',
  'quote_count',
  'sales_count',
  'conversion_rate',
];

export const LOST_SALE_METRICS = ['lost_count', 'conversion_rate'];

export const PROCESS_METRICS = [
  'first_contact_minutes',
  'follow_up_rate',
  'next_step_rate',
  'test_drive_rate',
  'conversion_rate',
];

/** What the report generator offers, by topic. */
export const GENERATOR_METRICS = {
  sales: [...SALES_METRICS, 'sales_amount', ...REGISTRATION_METRICS],
  pipeline: [
    'prospect_count',
    'activity_count',
    'test_drive_count',
    'quote_count',
    'won_count',
    'lost_count',
  ],
  process: PROCESS_METRICS,
};

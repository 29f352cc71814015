import { randomUUID } from 'node:crypto';
import { insertRow } from './factories.js';

export const createModel = (context, values = {}) =>
  insertRow(context, 'models', {
    code: randomUUID(),
    name: 'Pico',
    base_price: '20000.00',
    body_style: 'hatchback',
    ...values,
  });

export const createOption = (context, model, values = {}) =>
  insertRow(context, 'options', {
    model_id: model.id,
    code: randomUUID(),
    kind: 'extra',
    name: 'Tow bar',
    price: '1000.00',
    ...values,
  });

export const createSalesCampaign = (context, model, values = {}) =>
  insertRow(context, 'sales_campaigns', {
    model_id: model.id,
    code: randomUUID(),
    name: 'Winter event',
    discount_pct: '5',
    starts: '2000-01-01',
    ends: '2099-12-31',
    ...values,
  });

import { subMinutes } from 'date-fns/subMinutes';
import { getUsedCarModel } from '../usedCarModels.js';

/** Lists the named prospects that fill the first salesperson's Today screen. */
export function listFeaturedProspects({ now, getInstant }) {
  const planActivity = (type, day, time, note) => ({ type, dueAt: getInstant(day, time), note });
  const logActivity = (...details) => ({ ...planActivity(...details), isDone: true });

  return [
    {
      name: 'Priya Raman',
      phone: '+353850123456',
      email: 'priya@example.com',
      consentChannels: ['email', 'sms'],
      source: 'walk_in',
      modelCode: 'TERRA',
      createdAt: getInstant(-4, '14:05'),
      activities: [
        logActivity('visit', -4, '14:15', 'Compared Terra and Lumo Tourer'),
        logActivity('call', -3, '11:30', 'Needs a tow bar for the caravan'),
      ],
      testDrive: {
        bookedAt: getInstant(-3, '11:40'),
        start: getInstant(0, '10:00'),
        state: 'booked',
      },
      quote: {
        day: -1,
        createdAt: getInstant(-1, '16:20'),
        optionCodes: ['SPORT', 'BLUE', 'TOW'],
        adjustments: { dealer_discount: 500, trade_in_finance_owed: 4000 },
      },
      tradeIn: { ...getUsedCarModel('Golf'), year: 2019, mileageKm: 88400, value: 12000 },
    },
    {
      name: 'Daniel Okafor',
      source: 'web',
      modelCode: 'LUMO',
      createdAt: getInstant(-5, '09:40'),
      activities: [
        logActivity('email', -5, '10:05', 'Sent the Lumo brochure'),
        planActivity('call', -2, '11:00', 'Offer a test drive'),
      ],
    },
    {
      name: 'Tom Whitaker',
      source: 'phone',
      modelCode: 'LUMO-TOURER',
      createdAt: getInstant(-6, '15:10'),
      activities: [
        logActivity('call', -6, '15:15', 'Wants a bigger boot for two dogs'),
        planActivity('visit', 0, '12:30', 'Bringing his trade-in'),
      ],
      testDrive: {
        bookedAt: getInstant(-6, '15:25'),
        start: getInstant(-2, '14:00'),
        state: 'returned',
      },
    },
    {
      name: 'Aisha Karim',
      source: 'campaign',
      modelCode: 'PICO',
      createdAt: getInstant(-6, '10:20'),
      activities: [
        logActivity('call', -6, '12:00', 'First car, asked about insurance costs'),
        planActivity('email', 2, '09:00', 'Send finance examples'),
      ],
    },
    {
      name: 'Zoë Lindqvist',
      source: 'referral',
      modelCode: 'CORSO',
      createdAt: getInstant(-8, '11:00'),
      activities: [
        logActivity('call', -8, '11:30', 'Has a home charger already'),
        planActivity('call', 0, '15:00', 'Go through the quote'),
      ],
      testDrive: {
        bookedAt: getInstant(-8, '11:40'),
        start: getInstant(-5, '16:00'),
        state: 'returned',
      },
      quote: {
        day: -3,
        createdAt: getInstant(-3, '10:10'),
        optionCodes: ['STYLE', 'YELLOW', 'AUDIO'],
      },
    },
    {
      name: 'Hannah Byrne',
      source: 'walk_in',
      modelCode: 'PICO',
      createdAt: getInstant(-7, '13:00'),
      activities: [
        logActivity('visit', -7, '13:10', 'Likes the Pico in red'),
        planActivity('email', -1, '10:00', 'Send the price list'),
      ],
    },
    {
      name: 'Giulia Bellini',
      phone: '+353850123457',
      source: 'referral',
      modelCode: 'CORSO',
      createdAt: getInstant(-9, '16:30'),
      activities: [logActivity('call', -8, '09:30', 'Will call in with her brother Marco')],
    },
    { name: 'Lena Fischer', source: 'web', modelCode: 'PICO', createdAt: subMinutes(now, 25) },
  ];
}

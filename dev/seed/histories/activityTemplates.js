const buildTemplates = (notesByType) =>
  Object.entries(notesByType).flatMap(([type, notes]) => notes.map((note) => ({ type, note })));

export const WALK_IN_ACTIVITIES = buildTemplates({
  visit: [
    'Looked around the showroom and took a brochure',
    'Needs room for two child seats and a buggy',
    'Came in while their own car was being serviced',
    'Changing in the next month or two',
  ],
});

export const FIRST_CONTACT_ACTIVITIES = buildTemplates({
  call: [
    'Commutes 80 km a day, asked about running costs',
    'Current finance ends soon',
    'Wants an automatic, flexible on colour',
    'Talked through budget and timing',
  ],
  email: ['Sent photos and prices', 'Answered questions about the warranty'],
  sms: ['Sent directions and opening hours'],
});

export const FOLLOW_UP_ACTIVITIES = buildTemplates({
  call: [
    'Talking it over at home this weekend',
    'Also looking at one other make',
    'Asked how soon we could deliver',
  ],
  email: ['Sent monthly figures over three and four years', 'Sent the service plan details'],
  visit: ['Came back for a second look with the family'],
  meeting: ['Went through finance options'],
  sms: ['Checked in, still interested'],
});

export const PLANNED_FIRST_CONTACT = { type: 'call', note: 'Find out what they are looking for' };

export const PLANNED_ACTIVITIES = buildTemplates({
  call: ['Ask how the decision is going', 'Confirm delivery times', 'Check on finance approval'],
  email: ['Send monthly payment examples'],
  visit: ['Second look with the family', 'Coming in to see the colours'],
  meeting: ['Go through finance options'],
});

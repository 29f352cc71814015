// `day` is an offset from the day of seeding.
export const NEWS_SAMPLES = [
  {
    authorEmail: 'director@showlane.test',
    day: -1,
    kind: 'news',
    title: 'Terra delivery times are down to six weeks',
    body: `The factory has added a second shift, so a Terra ordered today reaches your showroom in **six weeks** instead of eleven.

## What changes

- Every trim and colour is included
- Orders already placed move up automatically
- Prices stay as they are

## What to do this week

1. Call everyone who has an open Terra quote.
2. Go back to the prospects you lost for lack of stock.
3. Offer each of them a test drive.

> Give the delivery week, never an exact day, until the car has left the port.

The [order tracker](https://example.com/aurel/orders) shows the new dates.`,
  },
  {
    authorEmail: 'manager@showlane.test',
    day: -2,
    kind: 'news',
    title: 'We open late on Thursday',
    body: `The showroom stays open until 21:00. Please have every demonstrator washed and charged by 17:00.

- **Maya** and **Conor** are on the floor
- **Piotr** is doing valuations`,
  },
  {
    authorEmail: 'director@showlane.test',
    day: -5,
    kind: 'training',
    title: 'Quote a car in two minutes',
    material_url: 'https://example.com/aurel/academy/quoting',
    body: `A short video course on building a quote with the customer beside you.

## You will learn to

- Choose a trim, colour and extras in the configurator
- Add a trade-in
- Share the quote before the customer leaves

It takes about **12 minutes**.`,
  },
  {
    authorEmail: 'director@showlane.test',
    day: -9,
    kind: 'newsletter',
    title: 'The Showroom: why the first hour matters',
    body: `In this issue: answering web leads, the Corso launch and a new training course.

## The first hour

A customer who fills in a web form is usually talking to other dealers too. New leads are at the top of Today, so call them first.

## Corso launch

Every dealer now has a demonstrator. Send your customers’ questions about charging to [the product team](mailto:product@example.com).`,
  },
  {
    authorEmail: 'regional@showlane.test',
    day: -16,
    kind: 'news',
    title: 'Thank you for the electric roadshow',
    body: 'Every test-drive slot in the region was taken. Please log your follow-up calls by Friday.',
  },
  {
    authorEmail: 'director@showlane.test',
    day: -30,
    kind: 'training',
    title: 'Explaining home charging',
    material_url: 'https://example.com/aurel/academy/charging',
    body: `Plain answers to the questions that electric buyers ask most.

1. What does a home charger cost?
2. How long does a full charge take?
3. How far will it go in winter?`,
  },
];

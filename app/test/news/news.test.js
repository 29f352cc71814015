import { screen } from '@testing-library/react-native';
import { extractExcerpt } from '../../src/screens/news/markdown';
import { fillField, pressButton, pressControl, renderSignedInApp } from '../support/renderApp';
import { startFakeApi } from '../support/startFakeApi';

async function openNewsItem(values) {
  const fakeApi = await startFakeApi();
  const newsItem = {
    id: 'news-1',
    kind: 'training',
    title: 'Handover',
    body_start: '',
    body: 'Watch the video.',
    org_name: 'Aurel Ireland',
    published_at: '2027-01-04T10:00:00Z',
    is_read: true,
    ...values,
  };
  fakeApi.setHandler('GET /today', (request, callPrevious) => ({
    ...callPrevious(),
    latest_news: newsItem,
  }));
  fakeApi.setHandler('GET /news/:id', () => newsItem);

  const services = await renderSignedInApp(fakeApi);
  await pressButton(/Handover/);
  return services;
}

describe('the reading view', () => {
  it('renders a Markdown heading as a heading', async () => {
    await openNewsItem({ body: '## Before they arrive' });

    expect(await screen.findByRole('heading', { name: 'Before they arrive' })).toBeOnTheScreen();
  });

  it('opens a web link', async () => {
    const { links } = await openNewsItem({ body: '- Read the [guide](https://example.com/guide)' });

    await pressControl('link', 'guide');

    expect(links.openUrl).toHaveBeenCalledWith('https://example.com/guide');
  });

  it('shows a link with another scheme as plain text', async () => {
    await openNewsItem({ body: '[guide](file:///guide)' });

    await screen.findByText('guide');

    expect(screen.queryByRole('link')).toBeNull();
  });

  it('opens the training material', async () => {
    const { links } = await openNewsItem({ material_url: 'https://example.com/video' });

    await pressButton('Open training material');

    expect(links.openUrl).toHaveBeenCalledWith('https://example.com/video');
  });
});

describe('the news form', () => {
  async function openNewsForm(fakeApi, services) {
    const usedServices = await renderSignedInApp(fakeApi, {
      email: 'manager@showlane.test',
      services,
    });
    await pressControl('tab', 'More');
    await pressButton(/^News/);
    await pressButton('Write an item');
    return usedServices;
  }

  it('restores unpublished text after a restart', async () => {
    const fakeApi = await startFakeApi();
    const services = await openNewsForm(fakeApi);
    await fillField('Text', 'Bring every key.');
    await screen.findByDisplayValue('Bring every key.');
    screen.unmount();

    await openNewsForm(fakeApi, services);

    expect(await screen.findByDisplayValue('Bring every key.')).toBeOnTheScreen();
  });
});

describe('extractExcerpt', () => {
  it('drops headings and markup', () => {
    const markdown = "## Title\nIt's **new** & [better](https://example.com):\n\n- quiet\n- quick";

    expect(extractExcerpt(markdown)).toBe("It's new & better: quiet, quick");
  });
});

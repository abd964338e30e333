import { describe, expect, it } from 'vitest';
import { createClient } from '../../test/client';
import { createRestaurant } from '../../test/fixtures';
import { setUpTestSuite } from '../../test/suite';
import type { NewRestaurant } from '../db/repositories/restaurant.repository';

const { app, pool } = await setUpTestSuite({ PUBLIC_URL: 'https://guide.example' });

async function getPage(content: Partial<NewRestaurant>, acceptLanguage = 'en'): Promise<string> {
  const { id } = await createRestaurant(pool, content);
  return (await createClient(app, { 'accept-language': acceptLanguage }).get(`/r/${id}`)).body;
}

describe('GET /r/:id', () => {
  it('has Open Graph tags with an absolute image URL', async () => {
    const html = await getPage({ name: 'Tria Kymata' });

    expect(html).toContain('<meta property="og:title" content="Tria Kymata" />');
    expect(html).toContain('<meta property="og:image" content="https://guide.example/photos/');
  });

  it('links to the restaurant in the app', async () => {
    const { id } = await createRestaurant(pool);

    expect((await app.inject(`/r/${id}`)).body).toContain(`href="kerasma://r/${id}"`);
  });

  it('links only the contacts that the restaurant has', async () => {
    const html = await getPage({ phone: '+302821012345' });

    expect(html).toContain('href="tel:+302821012345"');
    expect(html).not.toContain('mailto:');
  });

  it('escapes restaurant text', async () => {
    const text = '"><script>alert(1)</script>';

    const html = await getPage({
      name: text,
      nameGreek: `${text}!`,
      area: text,
      address: text,
      description: text,
    });

    expect(html).not.toContain('<script>');
    expect(html).toContain('&quot;&gt;&lt;script&gt;');
  });

  it.each([
    ['el-GR,el;q=0.9,en;q=0.8', 'el'],
    ['de,en;q=0.8,el;q=0.5', 'en'],
    ['fr', 'en'],
  ])('answers Accept-Language %s in %s', async (acceptLanguage, language) => {
    expect(await getPage({}, acceptLanguage)).toContain(`<html lang="${language}">`);
  });

  it.each([
    ['en', 'reopens in November'],
    ['el', 'ανοίγει ξανά τον Νοέμβριο'],
  ])('says in %s when the season starts', async (language, text) => {
    expect(await getPage({ seasonMonths: [11, 12] }, language)).toContain(text);
  });

  it('serves every font that the page names', async () => {
    const fontUrls = (await getPage({})).match(/\/fonts\/[^']+/g) ?? [];

    const responses = await Promise.all(fontUrls.map(url => app.inject(url)));

    expect(responses.map(response => response.headers['content-type'])).toEqual(Array(4).fill('font/woff2'));
  });

  it('answers a draft with the 404 page, which does not name it', async () => {
    const { id } = await createRestaurant(pool, { status: 'draft', name: 'Not Announced' });

    const response = await app.inject(`/r/${id}`);

    expect(response.statusCode).toBe(404);
    expect(response.body).not.toContain('Not Announced');
  });

  it('answers a malformed id with the 404 page', async () => {
    const response = await app.inject('/r/truncated-li');

    expect(response.statusCode).toBe(404);
    expect(response.body).toContain('<h1>No longer listed</h1>');
  });
});

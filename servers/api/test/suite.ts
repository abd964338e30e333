import { afterAll, beforeEach } from 'vitest';
import { createTestApp, type TestApp } from './app';

/** A Friday, 13:00 on the island. */
const DEFAULT_NOW = '2027-07-09T10:00:00.000Z';

interface TestSuite extends TestApp {
  setNow: (instant: string) => void;
}

/** Gives a test file one app, whose clock is reset and whose guide is emptied before each test. */
export async function setUpTestSuite(env?: NodeJS.ProcessEnv): Promise<TestSuite> {
  let now = DEFAULT_NOW;
  const testApp = await createTestApp({ env, getNow: () => new Date(now) });

  beforeEach(async () => {
    now = DEFAULT_NOW;
    // DELETE is far quicker than TRUNCATE on small tables.
    await testApp.pool.query(`
      DELETE FROM votes; DELETE FROM reviews; DELETE FROM review_tombstones; DELETE FROM blocked_authors;
      DELETE FROM suggestions; DELETE FROM restaurants; DELETE FROM photos`);
  });
  afterAll(testApp.close);

  return { ...testApp, setNow: instant => (now = instant) };
}

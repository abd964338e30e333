import { createPool } from '@kerasma/api/db/pool';
import { createTestDatabase } from '@kerasma/api/test/database';
import { getCachedTemplate } from './databases';
import { DEFAULT_TIME } from './Phone';
import { startPreview } from './startPreview';

async function seedDatabase(databaseUrl: string): Promise<void> {
  const { seedSampleGuide } = await import('../../dev/sampleGuide/seedSampleGuide');
  const pool = createPool(databaseUrl);
  await seedSampleGuide(pool, new Date(DEFAULT_TIME)).finally(() => pool.end());
}

/** Passes the addresses of the preview and the template database to the workers. Returns the teardown. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  const template = await createTestDatabase();
  const seedTemplate = (): Promise<void> => seedDatabase(template.databaseUrl);
  try {
    if (process.env.E2E_KEEP_TEMPLATE) {
      process.env.E2E_TEMPLATE_URL = await getCachedTemplate(template.databaseUrl, seedTemplate);
    } else {
      await seedTemplate();
      process.env.E2E_TEMPLATE_URL = template.databaseUrl;
    }
    const preview = await startPreview();
    process.env.PREVIEW_URL = preview.url;
    return () => preview.stop().finally(template.drop);
  } catch (error) {
    await template.drop();
    throw error;
  }
}

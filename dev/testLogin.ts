import type { Credentials } from '@kerasma/shared';

/** The editor account that `seedSampleGuide` creates. */
export const TEST_LOGIN: Credentials = { email: 'editor@example.com', password: 'raki-and-honey' };

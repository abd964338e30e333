import { defineProject } from 'vitest/config';

// The seed tests resize every sample picture.
export default defineProject({ test: { name: 'dev', testTimeout: 120_000, hookTimeout: 120_000 } });

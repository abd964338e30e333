import { describe, expect, it } from 'vitest';
import { GLOSSARY } from './entries';
import { GLOSSARY_CATEGORIES } from './glossary';

const MAX_DESCRIPTION_LENGTH = 70;

describe('GLOSSARY', () => {
  it('has unique ids', () => {
    expect(new Set(GLOSSARY.map(entry => entry.id)).size).toBe(GLOSSARY.length);
  });

  it('uses exactly the listed categories, in their order', () => {
    expect([...new Set(GLOSSARY.map(entry => entry.category))]).toEqual(GLOSSARY_CATEGORIES);
  });

  it('keeps every description to one line', () => {
    const descriptions = GLOSSARY.flatMap(entry => [entry.description, entry.descriptionGreek]);

    expect(descriptions.filter(description => description.length > MAX_DESCRIPTION_LENGTH)).toEqual([]);
  });
});

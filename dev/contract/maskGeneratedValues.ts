const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
const MASKED_FIELDS = [
  'message',
  'token',
  'nextCursor',
  'sizeBytes',
  'createdAt',
  'editedAt',
  'updatedAt',
  'blockedAt',
];

/**
 * Replaces the values that a server generates. Ids are numbered by first appearance, so that references
 * between responses are still compared.
 */
export function maskGeneratedValues(root: unknown): unknown {
  const idNumbers = new Map<string, number>();

  function maskId(id: string): string {
    if (!idNumbers.has(id)) idNumbers.set(id, idNumbers.size + 1);
    return `<id ${idNumbers.get(id)}>`;
  }

  function maskValue(value: unknown, field = ''): unknown {
    if (value && MASKED_FIELDS.includes(field)) return `<${typeof value}>`;
    if (typeof value === 'string') return field === 'authorId' ? maskId(value) : value.replace(UUID, maskId);
    if (Array.isArray(value)) return value.map(item => maskValue(item));
    if (value === null || typeof value !== 'object') return value;
    const entries = Object.entries(value).sort(([left], [right]) => left.localeCompare(right));
    return Object.fromEntries(entries.map(([key, entry]) => [key, maskValue(entry, key)]));
  }

  return maskValue(root);
}

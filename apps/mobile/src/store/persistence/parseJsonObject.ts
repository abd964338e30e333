/** Returns undefined unless `text` is a JSON object that has `requiredKey`. */
export function parseJsonObject<T extends object>(
  text: string | null,
  requiredKey: keyof T & string,
): T | undefined {
  try {
    const value: unknown = JSON.parse(text ?? 'null');
    return typeof value === 'object' && value !== null && requiredKey in value ? (value as T) : undefined;
  } catch {
    return undefined;
  }
}

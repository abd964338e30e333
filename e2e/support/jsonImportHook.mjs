/** Lets Node import JSON without an import attribute, as Metro, Vite and tsx do for apps/shared. */
export async function resolve(specifier, context, nextResolve) {
  const resolution = await nextResolve(specifier, context);
  return resolution.url.endsWith('.json')
    ? { ...resolution, importAttributes: { type: 'json' } }
    : resolution;
}

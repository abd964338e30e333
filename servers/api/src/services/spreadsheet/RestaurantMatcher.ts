import { normalizeLabel, type RestaurantContent, type RestaurantStatus } from '@kerasma/shared';

// About 10 m, which covers coordinates that were rounded to four decimals.
const SAME_POSITION_DEGREES = 0.0001;

/** A stored or planned restaurant. */
export interface ImportTarget {
  id: string;
  status: RestaurantStatus;
  content: RestaurantContent;
  /** The row of this file that creates or updates it. */
  rowNumber?: number;
}

interface IndexEntry {
  target: ImportTarget;
  areaKey: string;
  areaGreekKey: string;
}

/** Finds the restaurants that a row describes, among the stored ones and those that earlier rows planned. */
export class RestaurantMatcher {
  private readonly targetsById = new Map<string, ImportTarget>();
  private readonly entriesByName = new Map<string, IndexEntry[]>();

  addTarget(target: ImportTarget): void {
    const { name, area, areaGreek } = target.content;
    const nameKey = getTextKey(name);
    const entries = this.entriesByName.get(nameKey) ?? [];
    entries.push({ target, areaKey: getTextKey(area), areaGreekKey: getTextKey(areaGreek) });
    this.entriesByName.set(nameKey, entries);
    this.targetsById.set(target.id, target);
  }

  updateContent(target: ImportTarget, content: RestaurantContent): void {
    const nameKey = getTextKey(target.content.name);
    const otherEntries = this.entriesByName.get(nameKey)?.filter(entry => entry.target !== target);
    this.entriesByName.set(nameKey, otherEntries ?? []);
    target.content = content;
    this.addTarget(target);
  }

  findById(id: string | undefined): ImportTarget | undefined {
    return id === undefined ? undefined : this.targetsById.get(id);
  }

  /** Matches the name and the position. The area decides when the row or the restaurant has no position. */
  findByNameAndLocation(fields: Partial<RestaurantContent>): ImportTarget[] {
    const entries = this.entriesByName.get(getTextKey(fields.name)) ?? [];
    const positionMatches = entries.filter(({ target }) => isSamePosition(target.content, fields));
    if (positionMatches.length > 0) return positionMatches.map(entry => entry.target);

    return entries
      .filter(({ target }) => fields.lat === undefined || target.content.lat === undefined)
      .filter(createAreaPredicate(fields))
      .map(entry => entry.target);
  }
}

function getTextKey(text = ''): string {
  // A name that consists of symbols normalises to nothing.
  return normalizeLabel(text) || text;
}

function isSamePosition(content: RestaurantContent, { lat, lng }: Partial<RestaurantContent>): boolean {
  if (lat === undefined || lng === undefined || content.lat === undefined || content.lng === undefined) {
    return false;
  }
  return (
    Math.abs(content.lat - lat) <= SAME_POSITION_DEGREES &&
    Math.abs(content.lng - lng) <= SAME_POSITION_DEGREES
  );
}

function createAreaPredicate(fields: Partial<RestaurantContent>): (entry: IndexEntry) => boolean {
  const areaKey = getTextKey(fields.area);
  const areaGreekKey = getTextKey(fields.areaGreek);
  if (areaKey) return entry => entry.areaKey === areaKey;
  if (areaGreekKey) return entry => entry.areaGreekKey === areaGreekKey;

  // Without an area, only the region tells two restaurants of one name apart.
  return ({ areaKey: entryAreaKey, target: { content } }) =>
    entryAreaKey === '' && (!fields.region || !content.region || fields.region === content.region);
}

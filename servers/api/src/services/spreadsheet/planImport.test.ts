import type { EditorRestaurant } from '@kerasma/shared';
import { buildId, buildRestaurant } from '@kerasma/shared/test';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseRow } from './parseRow';
import { planImport } from './planImport';
import { readTable } from './readTable';

function buildMylos(overrides: Partial<EditorRestaurant> = {}): EditorRestaurant {
  return {
    ...buildRestaurant({ name: 'Mylos', area: 'Vamos', lat: 35.4, lng: 24.2 }),
    rowVersion: 1,
    ...overrides,
  };
}

async function planCsv(text: string, storedRestaurants: EditorRestaurant[] = []) {
  const { rows } = await readTable(Buffer.from(text));
  return planImport(rows.map(parseRow), storedRestaurants);
}

async function listActions(text: string, storedRestaurants: EditorRestaurant[] = []) {
  return (await planCsv(text, storedRestaurants)).map(row => row.report.action);
}

describe('planImport matching', () => {
  it('renames the restaurant that has the id of the row', async () => {
    const stored = buildMylos();

    const [row] = await planCsv(`id,name\n${stored.id},Kamares`, [stored]);

    expect(row).toMatchObject({ report: { changedColumns: ['name'] }, change: { id: stored.id } });
  });

  it('reports an unknown id and matches by name instead', async () => {
    const [row] = await planCsv(`id,name,area\n${buildId()},Mylos,Vamos`, [buildMylos()]);

    expect(row.report).toMatchObject({ action: 'unchanged', issues: [{ column: 'id', code: 'unknownId' }] });
  });

  it.each([
    ['the same position', 'Mylos,Douliana,35.40004,24.2', 'update'],
    ['another position in the same area', 'Mylos,Vamos,35.41,24.2', 'create'],
    ['no position and the same area', 'MYLOS,vamos,,', 'update'],
    ['no position and another area', 'Mylos,Douliana,,', 'create'],
  ])('plans a stored name with %s', async (_subject, line, action) => {
    expect(await listActions(`name,area,latitude,longitude\n${line}`, [buildMylos()])).toEqual([action]);
  });

  it('keeps names that only sound alike apart', async () => {
    expect(await listActions('name,area\nMilos,Vamos', [buildMylos()])).toEqual(['create']);
  });

  it('gives a position to the draft of the same name and area', async () => {
    const draft = buildMylos({ status: 'draft', lat: undefined, lng: undefined });

    expect(await listActions('name,area,latitude,longitude\nMylos,Vamos,35.4,24.2', [draft])).toEqual([
      'update',
    ]);
  });

  it('tells rows without an area apart by their region', async () => {
    expect(await listActions('name,region\nMylos,Chania\nMylos,Lasithi')).toEqual(['create', 'create']);
  });

  it('skips a row that matches two restaurants', async () => {
    const [row] = await planCsv('name,area\nMylos,Vamos', [buildMylos(), buildMylos({ lat: 35.41 })]);

    expect(row.report).toMatchObject({ action: 'skip', issues: [{ code: 'ambiguousMatch' }] });
  });

  it('skips a second row for one restaurant and names the first', async () => {
    const [, row] = await planCsv('name,price_level\nMylos,1\nMylos,2');

    expect(row.report).toMatchObject({ action: 'skip', issues: [{ code: 'duplicateRow', value: '2' }] });
  });
});

describe('planImport changes', () => {
  it('keeps stored values behind blank and unusable cells', async () => {
    const stored = buildMylos({ phone: '+302821012345' });

    const [row] = await planCsv(`id,name,address,phone,cuisines,price_level\n${stored.id},,,123,donut,3`, [
      stored,
    ]);

    expect(row.report.changedColumns).toEqual(['price_level']);
  });

  it('replaces the hours of the listed days only', async () => {
    const [row] = await planCsv('name,area,monday,tuesday,friday\nMylos,Vamos,closed,,19-01', [buildMylos()]);

    expect(row.report.changedColumns).toEqual(['monday', 'friday']);
  });

  it('skips a row that would move a published restaurant off the island', async () => {
    const stored = buildMylos();

    const [row] = await planCsv(`id,name,latitude,longitude\n${stored.id},Kamares,37.9,23.7`, [stored]);

    expect(row.report).toMatchObject({
      action: 'skip',
      issues: [{ code: 'unpublishable' }, { code: 'outsideIsland' }],
    });
  });

  it('skips a row without a name', async () => {
    const [row] = await planCsv('name,area\n,Vamos');

    expect(row.report).toMatchObject({ action: 'skip', issues: [{ column: 'name', code: 'required' }] });
  });

  it.each(['TOTAL', 'Σύνολο:', '====='])('creates no restaurant for the layout row %s', async name => {
    expect(await listActions(`name\nMylos\n${name}`)).toEqual(['create', 'skip']);
  });

  it('skips a row whose cells an unquoted comma has shifted', async () => {
    const [row] = await planCsv('name,cuisines,address\nMylos,greek,fish,1 Main Street');

    expect(row.report).toMatchObject({ action: 'skip', issues: [{ code: 'extraCells' }] });
  });

  it('changes nothing the second time, however the rows overlap', async () => {
    const ids = [buildId(), buildId()];
    const stored = [
      buildMylos({ id: ids[0] }),
      buildMylos({ id: ids[1], status: 'draft', lat: undefined, lng: undefined }),
    ];
    const lines = fc
      .tuple(
        fc.constantFrom('', '', '', ...ids),
        fc.constantFrom('Mylos', 'MYLOS', 'Kamares'),
        fc.constantFrom('', 'Chania', 'Lasithi'),
        fc.constantFrom('', 'Vamos', 'Douliana'),
        fc.constantFrom('', '', 'Βάμος', 'Δουλιανά'),
        fc.constantFrom(',', '35.4,24.2', '35.3,24.2', '0,0'),
        fc.constantFrom('', '1', '2'),
      )
      .map(cells => cells.join(','));

    await fc.assert(
      fc.asyncProperty(fc.array(lines, { maxLength: 6 }), async rows => {
        const text = ['id,name,region,area,area_greek,latitude,longitude,price_level', ...rows].join('\n');
        const restaurantsById = new Map(stored.map(restaurant => [restaurant.id, restaurant]));
        for (const { change } of await planCsv(text, stored)) {
          if (!change) continue;
          const { id, status, content } = change;
          restaurantsById.set(id, {
            ...content,
            id,
            status,
            likeCount: 0,
            dislikeCount: 0,
            rowVersion: 2,
            updatedAt: '',
          });
        }

        const secondPlan = await planCsv(text, [...restaurantsById.values()]);

        expect(secondPlan.filter(row => row.change)).toEqual([]);
      }),
      { seed: 7, numRuns: 1000 },
    );
  });
});

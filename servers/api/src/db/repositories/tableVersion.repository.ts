import type { Database } from '../pool';
import { queryRow } from '../query';

/** Each value changes with every committed write to its table. */
export interface TableVersions {
  restaurants: string;
  votes: string;
}

export function getTableVersions(db: Database): Promise<TableVersions> {
  return queryRow(
    db,
    `SELECT (SELECT version FROM table_versions WHERE table_name = 'restaurants') AS restaurants,
       (SELECT version FROM table_versions WHERE table_name = 'votes') AS votes`,
  );
}

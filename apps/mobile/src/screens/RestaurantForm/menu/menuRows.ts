import type { DishValues, MenuSectionValues } from '../../../store/editorDrafts/formValues';

// Rows hold only primitives. react-hook-form clones the menu on each edit, so objects would defeat `memo`.

interface MovableRow {
  sectionIndex: number;
  name: string;
  nameGreek: string;
  error: string | undefined;
  canMoveUp: boolean;
  canMoveDown: boolean;
}

export type SectionRowData = MovableRow & { type: 'section' };
export type DishRowData = MovableRow & DishValues & { type: 'dish'; dishIndex: number };

export interface AddDishRowData {
  type: 'addDish';
  sectionIndex: number;
  name: string;
  nameGreek: string;
  isSectionEmpty: boolean;
}

export type MenuRow = SectionRowData | DishRowData | AddDishRowData;

export function buildMenuRows(
  menu: MenuSectionValues[],
  getError: (path: string) => string | undefined,
): MenuRow[] {
  const getNameError = (path: string): string | undefined =>
    getError(`${path}.name`) ?? getError(`${path}.nameGreek`);

  return menu.flatMap(({ dishes, ...names }, sectionIndex): MenuRow[] => {
    const canMoveUp = sectionIndex > 0;
    const canMoveDown = sectionIndex < menu.length - 1;
    const dishRows = dishes.map((dish, dishIndex): DishRowData => {
      const path = `${sectionIndex}.dishes.${dishIndex}`;
      return {
        ...dish,
        type: 'dish',
        sectionIndex,
        dishIndex,
        error: getNameError(path) ?? getError(`${path}.price`),
        canMoveUp: canMoveUp || dishIndex > 0,
        canMoveDown: canMoveDown || dishIndex < dishes.length - 1,
      };
    });
    return [
      {
        ...names,
        type: 'section',
        sectionIndex,
        error: getNameError(`${sectionIndex}`),
        canMoveUp,
        canMoveDown,
      },
      ...dishRows,
      { ...names, type: 'addDish', sectionIndex, isSectionEmpty: dishes.length === 0 },
    ];
  });
}

export function getMenuRowKey(row: MenuRow): string {
  return `${row.sectionIndex}.${row.type === 'dish' ? row.dishIndex : row.type}`;
}

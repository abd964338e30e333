import { isBlankDish, type DishValues, type MenuSectionValues } from '../../../store/editorDrafts/formValues';
import { insertItem, moveItem, removeItem, updateItem } from '../listEdits';

type Menu = MenuSectionValues[];

export interface DishPosition {
  sectionIndex: number;
  dishIndex: number;
}

export const BLANK_SECTION: MenuSectionValues = { name: '', nameGreek: '', dishes: [] };
export const BLANK_DISH: DishValues = { name: '', nameGreek: '', price: '' };

function updateDishes(
  menu: Menu,
  sectionIndex: number,
  update: (dishes: DishValues[]) => DishValues[],
): Menu {
  return updateItem(menu, sectionIndex, section => ({ ...section, dishes: update(section.dishes) }));
}

export function getDish(menu: Menu, { sectionIndex, dishIndex }: DishPosition): DishValues | undefined {
  return menu[sectionIndex]?.dishes[dishIndex];
}

export function countDishes(menu: Menu): number {
  return menu.reduce((dishCount, section) => dishCount + section.dishes.length, 0);
}

/** Returns the position after the last dish of a section. */
export function getEndPosition(menu: Menu, sectionIndex: number): DishPosition {
  return { sectionIndex, dishIndex: menu[sectionIndex]?.dishes.length ?? 0 };
}

/** Appends an unnamed section when the menu has none at `sectionIndex`. */
export function insertDish(menu: Menu, { sectionIndex, dishIndex }: DishPosition, dish: DishValues): Menu {
  if (sectionIndex >= menu.length) return [...menu, { ...BLANK_SECTION, dishes: [dish] }];
  return updateDishes(menu, sectionIndex, dishes => insertItem(dishes, dishIndex, dish));
}

export function updateDish(menu: Menu, position: DishPosition, changes: Partial<DishValues>): Menu {
  return updateDishes(menu, position.sectionIndex, dishes =>
    updateItem(dishes, position.dishIndex, dish => ({ ...dish, ...changes })),
  );
}

export function removeDish(menu: Menu, { sectionIndex, dishIndex }: DishPosition): Menu {
  return updateDishes(menu, sectionIndex, dishes => removeItem(dishes, dishIndex));
}

export function moveDish(menu: Menu, from: DishPosition, to: DishPosition): Menu {
  const dish = getDish(menu, from);
  return dish && menu[to.sectionIndex] ? insertDish(removeDish(menu, from), to, dish) : menu;
}

/** Moves a dish one row up (-1) or down (1). From either end of its section it enters the adjacent one. */
export function shiftDish(menu: Menu, position: DishPosition, offset: -1 | 1): Menu {
  const { sectionIndex, dishIndex } = position;
  if (getDish(menu, { sectionIndex, dishIndex: dishIndex + offset })) {
    return updateDishes(menu, sectionIndex, dishes => moveItem(dishes, dishIndex, dishIndex + offset));
  }
  const target =
    offset < 0 ? getEndPosition(menu, sectionIndex - 1) : { sectionIndex: sectionIndex + 1, dishIndex: 0 };
  return moveDish(menu, position, target);
}

/** Drops the dishes and the sections in which nothing was typed. */
export function removeBlankEntries(menu: Menu): Menu {
  return menu
    .map(section => ({ ...section, dishes: section.dishes.filter(dish => !isBlankDish(dish)) }))
    .filter(({ name, nameGreek, dishes }) => dishes.length > 0 || `${name}${nameGreek}`.trim() !== '');
}

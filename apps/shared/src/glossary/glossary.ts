/** In display order. */
export const GLOSSARY_CATEGORIES = [
  'starters',
  'greens',
  'cheeses',
  'pies',
  'mains',
  'sweets',
  'drinks',
] as const;
export type GlossaryCategory = (typeof GLOSSARY_CATEGORIES)[number];

export interface GlossaryEntry {
  id: string;
  category: GlossaryCategory;
  name: string;
  nameGreek: string;
  /** One line, shown under a menu item. */
  description: string;
  descriptionGreek: string;
  /** Other names that menus use, in either language. Regular inflections need no alias. */
  aliases: string[];
}

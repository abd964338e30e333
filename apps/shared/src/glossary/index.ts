export { GLOSSARY } from './entries';
export { GLOSSARY_CATEGORIES, type GlossaryCategory, type GlossaryEntry } from './glossary';
export { findGlossaryEntry, groupRestaurantsByGlossaryEntry } from './matchMenu';

import { MAX_PRICE_EUR } from './restaurantLimits';
import { acceptValue, rejectValue, type ValueResult } from './results';

// Three decimals are rejected, because `1.250` may mean one or a thousand euros.
const PRICE = /^(?:€|eur)?\s*(\d+(?:[.,]\d{0,2})?|[.,]\d{1,2})\s*(?:€|eur|euros?|ευρώ)?$/i;

/** Reads an amount in euros, with a decimal point or a decimal comma. */
export function parsePrice(text: string): ValueResult<number> {
  const amountText = PRICE.exec(text.trim())?.[1];
  return amountText ? parsePriceAmount(Number(amountText.replace(',', '.'))) : rejectValue('invalidPrice');
}

export function parsePriceAmount(amountEur: number): ValueResult<number> {
  const isInRange = amountEur >= 0 && amountEur <= MAX_PRICE_EUR;
  return isInRange ? acceptValue(Math.round(amountEur * 100) / 100) : rejectValue('invalidPrice');
}

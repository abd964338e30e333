import { SUGGESTION_MAX_LENGTHS } from '../limits';
import type { SuggestionInput } from '../schemas';
import { parsePhone, parseWebUrl } from './contacts';
import { FieldErrorCollector } from './FieldErrorCollector';
import { rejectValue, type ParseResult, type ValueResult } from './results';
import { countCharacters, parseMultilineText, parseSingleLineText } from './text';

export function parseSuggestionInput(input: SuggestionInput): ParseResult<SuggestionInput> {
  const collector = new FieldErrorCollector();

  if (input.mistakeType && !input.restaurantId) collector.addError('restaurantId', 'required');
  return collector.buildResult({
    id: input.id,
    name: collector.readValue('name', parseSingleLineText(input.name, SUGGESTION_MAX_LENGTHS.name)) ?? '',
    town: collector.readValue('town', parseSingleLineText(input.town, SUGGESTION_MAX_LENGTHS.town)) ?? '',
    cuisine: collector.readOptionalText('cuisine', input.cuisine, text =>
      parseSingleLineText(text, SUGGESTION_MAX_LENGTHS.cuisine),
    ),
    note: collector.readOptionalText('note', input.note, text =>
      parseMultilineText(text, SUGGESTION_MAX_LENGTHS.note),
    ),
    contact: collector.readOptionalText('contact', input.contact, parseContact),
    restaurantId: input.restaurantId,
    mistakeType: input.mistakeType,
  });
}

function parseContact(text: string): ValueResult<string> {
  const phone = parsePhone(text);
  const contact = phone.ok ? phone : parseWebUrl(text);
  // The limit applies to the normalised value, which the server parses again.
  const characterCount = countCharacters(contact.ok ? contact.value : text);

  if (characterCount > SUGGESTION_MAX_LENGTHS.contact) return rejectValue('tooLong');
  return contact.ok ? contact : rejectValue('invalidContact');
}

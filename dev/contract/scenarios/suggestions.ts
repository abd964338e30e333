import {
  MAX_SUGGESTIONS_PER_DAY,
  type AcceptedSuggestion,
  type Suggestion,
  type SuggestionInput,
} from '@kerasma/shared';
import { randomUUID } from 'node:crypto';
import type { ContractClient, Scenario } from '../ContractClient';
import { createDiner, publishRestaurant, signInEditor, type Caller } from './steps';

function postSuggestion(
  client: ContractClient,
  diner: Caller,
  overrides?: Partial<SuggestionInput>,
): Promise<Suggestion> {
  return client.sendRequest('POST /suggestions', {
    ...diner,
    data: { name: 'Kritamo', town: 'Sitia', ...overrides },
  });
}

export const SUGGESTION_SCENARIOS: Record<string, Scenario> = {
  'an invalid suggestion': async client => {
    await postSuggestion(client, createDiner(), { name: ' ', contact: 'ask for Maria' });
    await postSuggestion(client, createDiner(), { restaurantId: randomUUID(), mistakeType: 'closed' });
  },

  'resending a suggestion': async client => {
    const diner = createDiner();
    const id = randomUUID();
    for (const sender of [diner, diner, createDiner()]) await postSuggestion(client, sender, { id });
    await client.sendRequest('GET /suggestions/mine', diner);
  },

  'the daily suggestion limit': async client => {
    const diner = createDiner();
    for (let index = 0; index <= MAX_SUGGESTIONS_PER_DAY; index += 1) {
      await postSuggestion(client, diner, { name: `Taverna ${index}` });
    }
    await client.sendRequest('GET /suggestions/mine', diner);
    await client.sendRequest('GET /editor/suggestions', await signInEditor(client));
    await client.sendRequest('DELETE /devices/me', diner);
    await postSuggestion(client, diner);
  },

  'accepting a suggestion': async client => {
    const editor = await signInEditor(client);
    const diner = createDiner();
    for (const details of [
      { cuisine: 'Fish', contact: '28430 12345', note: 'By the harbour' },
      { cuisine: 'Unusual', contact: 'example.gr' },
    ]) {
      const { id } = await postSuggestion(client, diner, details);
      const accepted = await client.sendRequest<AcceptedSuggestion>('POST /editor/suggestions/:id/accept', {
        ...editor,
        id,
      });
      await client.sendRequest('GET /editor/restaurants/:id', { ...editor, id: accepted.restaurantId });
    }
    await client.sendRequest('GET /editor/suggestions', editor);
    await client.sendRequest('GET /suggestions/mine', diner);
  },

  'accepting a mistake report': async client => {
    const editor = await signInEditor(client);
    const restaurant = await publishRestaurant(client, editor);
    const { id } = await postSuggestion(client, createDiner(), {
      restaurantId: restaurant.id,
      mistakeType: 'wrongHours',
    });
    await client.sendRequest('POST /editor/suggestions/:id/accept', { ...editor, id });
    await client.sendRequest('GET /editor/restaurants', editor);
  },

  'deciding a suggestion twice': async client => {
    const editor = await signInEditor(client);
    const diner = createDiner();
    const decisions = ['accept', 'reject'] as const;
    for (const firstDecision of decisions) {
      const { id } = await postSuggestion(client, diner);
      for (const decision of [firstDecision, ...decisions]) {
        await client.sendRequest(`POST /editor/suggestions/:id/${decision}`, { ...editor, id });
      }
    }
    await client.sendRequest('GET /suggestions/mine', diner);
  },
};

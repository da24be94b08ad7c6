import {
  createFocusParameters,
  searchResponseSchema,
  type SearchResponse,
} from '@child-travel-time/contract/search';
import { ApiError } from '../apiError';
import { ENGINE_TIMEOUT_MS, type SearchEngine, type SearchRequest } from '../engineTypes';
import { assertSuccess } from '../upstream';

/** Forwards to Pelias's autocomplete endpoint, since the app searches as the user types. */
export function createPeliasSearch(baseUrl: string): SearchEngine {
  async function search({ text, focus, size }: SearchRequest): Promise<SearchResponse> {
    const parameters = new URLSearchParams({
      text,
      size: String(size),
      ...createFocusParameters(focus),
    });
    const response = await fetch(`${baseUrl}/v1/autocomplete?${parameters}`, {
      signal: AbortSignal.timeout(ENGINE_TIMEOUT_MS),
    });
    // The other parameters are already validated, so a 400 concerns `text`.
    if (response.status === 400) {
      await response.body?.cancel();
      throw new ApiError('invalid_request', 'text: the search engine rejected the value.');
    }
    await assertSuccess(response);
    return searchResponseSchema.parse(await response.json());
  }

  return {
    search,
    async checkHealth() {
      // Pelias's /status endpoint answers without querying its index.
      await search({ text: 'health', size: 1 });
    },
  };
}

import { API_PREFIX, type Contract, contract, ErrorBody } from '@convoy/contract';
import { currentReader, t } from '@convoy/words';
import { createORPCClient, ORPCError } from '@orpc/client';
import type { ContractRouterClient } from '@orpc/contract';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { type ApiError, UnreachableError } from './errors';
import type { Ports } from './ports';

/** A connection in a dead zone hangs rather than fails, so every call has a deadline. */
const DEFAULT_TIMEOUT_MS = 20_000;
const HTTP_TOO_LARGE = 413;
const HTTP_SERVER_ERROR = 500;
const HTTP_BAD_GATEWAY = 502;
export const NOT_THE_SERVER = 'NOT_THE_SERVER';

export interface CallContext {
  timeoutMs?: number;
}

export type Api = ContractRouterClient<Contract, CallContext>;

export interface ApiOptions {
  fetch: Ports['fetch'];
  serverUrl: () => string;
  token: () => string | null;
  onTokenRefused?: (token: string) => void;
}

/** Only the server can refuse. A hotspot's or a proxy's own error page is temporary, unless it finds the request too large. */
export function toApiError(status: number, body: unknown): ApiError {
  const { data: refusal } = ErrorBody.safeParse(body);
  if (refusal) return new ORPCError(refusal.code, { status, message: refusal.message, data: refusal.fields });
  const isStrangersRefusal = status < HTTP_SERVER_ERROR && status !== HTTP_TOO_LARGE;
  return new ORPCError(isStrangersRefusal ? NOT_THE_SERVER : 'SERVER_ERROR', {
    status: isStrangersRefusal ? HTTP_BAD_GATEWAY : status,
    message: t('The server is not answering properly. Try again in a moment.'),
  });
}

/** Who is asking, and in which language to answer. */
export function headersFor(token: string | null): Record<string, string> {
  return {
    'accept-language': currentReader().locale,
    ...(token !== null && { authorization: `Bearer ${token}` }),
  };
}

export function createApi({ fetch, serverUrl, token, onTokenRefused }: ApiOptions): Api {
  const link = new OpenAPILink<CallContext>(contract, {
    url: () => serverUrl() + API_PREFIX,
    headers: () => headersFor(token()),
    customErrorResponseBodyDecoder: (body, response) => toApiError(response.status, body),
    async fetch(request, _init, { context, signal }) {
      const abort = new AbortController();
      const deadline = setTimeout(() => abort.abort(), context.timeoutMs ?? DEFAULT_TIMEOUT_MS);
      signal?.addEventListener('abort', () => abort.abort(), { once: true });
      const sentToken = request.headers.get('authorization')?.replace('Bearer ', '');
      try {
        const response = await fetch(new Request(request, { signal: abort.signal }));
        // Read here, so that a reply that stalls or breaks halfway is a lost signal like any other.
        const text = await response.text();
        // A hotspot's sign-in page answers 200 too. Taking it for the server's word would drop what was queued.
        if (response.ok) JSON.parse(text);
        if (response.status === 401 && sentToken && ErrorBody.safeParse(JSON.parse(text)).success)
          onTokenRefused?.(sentToken);
        const headers = {
          'content-type': response.headers.get('content-type')?.includes('json')
            ? 'application/json'
            : 'text/plain',
        };
        return new Response(text, { status: response.status, headers });
      } catch (error) {
        throw signal?.aborted ? error : new UnreachableError(error);
      } finally {
        clearTimeout(deadline);
      }
    },
  });
  return createORPCClient(link);
}

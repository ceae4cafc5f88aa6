/** The one HTTP client. Every failure leaves it as a `Refusal` with a code. */

import {
  addressOf,
  isRefusal,
  Refusal,
  type AnswerOf,
  type Endpoint,
  type InputOf,
  type RefusalBody,
} from '@kairan/contract';

const CALL_TIMEOUT_MS = 30_000;
const FORM_TIMEOUT_MS = 120_000;

export interface AccessTokens {
  current(): Promise<string>;
  /** Replaces a token that the server refused. Callers who ask together share one refresh. */
  replace(refused: string): Promise<string>;
}

interface HttpOptions {
  serverUrl: string;
  headers(): Record<string, string>;
  tokens?: AccessTokens;
}

type RawRequest = Omit<RequestInit, 'headers'> & { headers?: Record<string, string> };

interface FormRequest extends Pick<RawRequest, 'headers' | 'signal'> {
  form: FormData;
}

export type Http = ReturnType<typeof createHttp>;

const unreachable = () => Promise.reject(new Refusal('unreachable'));

export function createHttp({ serverUrl, headers, tokens }: HttpOptions) {
  async function attempt(path: string, init: RawRequest, token?: string): Promise<Response> {
    const response = await fetch(serverUrl + path, {
      ...init,
      headers: {
        ...headers(),
        ...init.headers,
        ...(token && { authorization: `Bearer ${token}` }),
      },
    }).catch(unreachable);
    if (response.ok) return response;
    // A proxy's error page is not Kairan refusing.
    const body: RefusalBody | null = await response.json().catch(unreachable);
    return body?.code ? Promise.reject(Refusal.from(body)) : unreachable();
  }

  /** For bodies and answers that are not JSON. A 401 brings one refresh and one retry. */
  async function request(path: string, init: RawRequest = {}): Promise<Response> {
    if (!tokens) return attempt(path, init);
    const token = await tokens.current();
    try {
      return await attempt(path, init, token);
    } catch (error) {
      if (!isRefusal(error, 'signed_out')) throw error;
      return attempt(path, init, await tokens.replace(token));
    }
  }

  /** Aborts after `timeoutMs` or when `init.signal` aborts, and parses the JSON response. */
  async function requestEndpoint<E extends Endpoint>(
    endpoint: E,
    input: Omit<InputOf<E>, 'body'>,
    init: RawRequest,
    timeoutMs: number,
  ): Promise<AnswerOf<E>> {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    if (init.signal?.aborted) abortRequest();
    init.signal?.addEventListener('abort', abortRequest);
    try {
      const response = await request(addressOf(endpoint, input), {
        ...init,
        method: endpoint.method,
        signal: controller.signal,
      });
      return (endpoint.answer && (await response.json().catch(unreachable))) as AnswerOf<E>;
    } finally {
      clearTimeout(timer);
      init.signal?.removeEventListener('abort', abortRequest);
    }
  }

  function call<E extends Endpoint>(endpoint: E, input: InputOf<E>): Promise<AnswerOf<E>> {
    const init =
      'body' in input
        ? { headers: { 'content-type': 'application/json' }, body: JSON.stringify(input.body) }
        : {};
    return requestEndpoint(endpoint, input, init, CALL_TIMEOUT_MS);
  }

  /** Calls an endpoint whose body is `multipart/form-data`. */
  function sendForm<E extends Endpoint>(
    endpoint: E,
    input: Omit<InputOf<E>, 'body'>,
    { form, ...init }: FormRequest,
  ): Promise<AnswerOf<E>> {
    return requestEndpoint(endpoint, input, { ...init, body: form }, FORM_TIMEOUT_MS);
  }

  return { serverUrl, request, call, sendForm };
}

import {
  pathOf,
  type Endpoint,
  type ReplyOf,
  type RequestOf,
} from '@amblekin/core/contracts/endpoint';
import { refusal, Refusal, refusalBody } from '@amblekin/core/contracts/refusals';
import axios from 'axios';
import { Unreachable, type Api } from './api';

const PATIENCE_MS = 15_000;

export function httpApi(serverUrl: string): Api {
  const http = axios.create({ baseURL: serverUrl, timeout: PATIENCE_MS, validateStatus: null });
  return {
    async send<E extends Endpoint>(endpoint: E, request: RequestOf<E>, token?: string) {
      const { params, query, body } = request as {
        params?: Record<string, string>;
        query?: object;
        body?: object;
      };
      const response = await http
        .request<unknown>({
          method: endpoint.method,
          url: pathOf(endpoint, params),
          params: query,
          data: body,
          headers: token ? { Authorization: `Bearer ${token}` } : {},
        })
        .catch(() => {
          throw new Unreachable();
        });

      const reply = response.status < 300 && endpoint.reply.safeParse(response.data).data;
      if (reply) return reply as ReplyOf<E>;
      // Only our own server's words count: a proxy's 401 must not sign anyone out.
      const refused = refusalBody.safeParse(response.data).data;
      throw refused
        ? new Refusal(response.status, refused.error, refused.message)
        : refusal('unavailable');
    },
  };
}

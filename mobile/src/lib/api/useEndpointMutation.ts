import type { Endpoint, EndpointResponse } from "@hotcue/core/api/endpoint";
import {
  hashKey,
  useMutation,
  type UseMutationResult,
} from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import { callEndpoint, type RequestInput } from "@/src/lib/api/client";
import { RefusalError } from "@/src/lib/api/errors";
import { refreshApiQueries } from "@/src/lib/api/queryClient";
import { showToast } from "@/src/lib/ui/toast";

type EndpointMutationOptions<E extends Endpoint> = {
  /** Shown as a toast after a success. */
  successMessage?: string;
  /** Awaited before `mutateAsync` resolves. */
  onSuccess?: (response: EndpointResponse<E>) => unknown;
  timeoutMs?: number;
};

/**
 * Writes through `endpoint`, then refreshes all API queries; a refusal refreshes them too, since it often
 * means that they are stale. For an `isIdempotent` endpoint, repeating an input whose outcome is unknown
 * reuses its idempotency key.
 */
export function useEndpointMutation<E extends Endpoint>(
  endpoint: E,
  { successMessage, onSuccess, timeoutMs }: EndpointMutationOptions<E> = {},
): UseMutationResult<EndpointResponse<E>, Error, RequestInput<E>> {
  const unresolvedKeys = useRef(new Map<string, string>());

  async function sendMutation(
    input: RequestInput<E>,
  ): Promise<EndpointResponse<E>> {
    if (!endpoint.isIdempotent)
      return callEndpoint(endpoint, input, { timeoutMs });
    const inputHash = hashKey([input]);
    const idempotencyKey =
      unresolvedKeys.current.get(inputHash) ?? randomUUID();
    unresolvedKeys.current.set(inputHash, idempotencyKey);
    try {
      const response = await callEndpoint(endpoint, input, {
        timeoutMs,
        idempotencyKey,
      });
      unresolvedKeys.current.clear();
      return response;
    } catch (error) {
      if (error instanceof RefusalError && error.statusCode < 500)
        unresolvedKeys.current.delete(inputHash);
      throw error;
    }
  }

  return useMutation({
    mutationFn: sendMutation,
    onSuccess: async (response) => {
      void refreshApiQueries();
      await onSuccess?.(response);
      if (successMessage) showToast(successMessage);
    },
    onError: (error) => {
      if (error instanceof RefusalError) void refreshApiQueries();
    },
  });
}

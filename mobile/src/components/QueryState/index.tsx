import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import Button from "@/src/components/Button";
import EmptyState from "@/src/components/EmptyState";
import LoadingState from "@/src/components/LoadingState";
import {
  ConnectionError,
  getErrorMessage,
  RefusalError,
} from "@/src/lib/api/errors";

type Props<Data> = {
  query: Pick<UseQueryResult<Data>, "data" | "error"> & {
    refetch: () => unknown;
  };
  /** Omits the card around the error, for use inside a card or dialog. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
};

/** Renders loading, error and offline states. Cached data outranks every error but "not found". */
export default function QueryState<Data>({
  query,
  isInline,
  children,
}: Props<Data>): ReactNode {
  const { data, error } = query;
  const isNotFound = error instanceof RefusalError && error.statusCode === 404;
  if (data !== undefined && !isNotFound) return children(data);
  if (!error) return <LoadingState />;
  return (
    <EmptyState
      icon={error instanceof ConnectionError ? "wifi-off" : "alert-circle"}
      title="This didn't load"
      message={getErrorMessage(error)}
      isInline={isInline}
    >
      <Button
        label="Retry"
        icon="refresh-cw"
        variant="secondary"
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}

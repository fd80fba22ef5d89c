import { MINUTE_MS } from "@hotcue/core/time/units";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import PageBackground from "@/src/components/PageBackground";
import QueryState from "@/src/components/QueryState";
import { profileQueryOptions } from "@/src/lib/resources/profile";

type Props = { children: ReactNode };

/** Keeps the profile and the clock offset current, and renders `children` once a profile is cached. */
export default function ProfileGate({ children }: Props): ReactNode {
  const query = useQuery({
    ...profileQueryOptions,
    refetchInterval: MINUTE_MS,
  });
  if (query.data) return children;
  return (
    <PageBackground isCentered>
      <QueryState query={query}>{() => null}</QueryState>
    </PageBackground>
  );
}

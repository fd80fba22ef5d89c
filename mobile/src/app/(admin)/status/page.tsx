import { statusEndpoints } from "@hotcue/core/api/status";
import type { ReactElement } from "react";
import JobsSection from "@/src/app/(admin)/status/JobsSection";
import ServicesCard from "@/src/app/(admin)/status/ServicesCard";
import Button from "@/src/components/Button";
import Screen from "@/src/components/Screen";
import SetupChecklist from "@/src/components/SetupChecklist";
import { refreshApiQueries } from "@/src/lib/api/queryClient";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";

export default function StatusPage(): ReactElement {
  const servicesQuery = useEndpointQuery(statusEndpoints.listServices, {});
  return (
    <Screen
      title="System status"
      width="wide"
      action={
        <Button
          label="Check again"
          icon="refresh-cw"
          variant="secondary"
          isLoading={servicesQuery.isFetching}
          onPress={refreshApiQueries}
        />
      }
    >
      <ServicesCard query={servicesQuery} />
      <JobsSection />
      <SetupChecklist />
    </Screen>
  );
}

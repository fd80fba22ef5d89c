import type { Endpoint, EndpointInput } from "@hotcue/core/api/endpoint";
import { getToday } from "@hotcue/core/time/venueTime";
import type { ReactElement } from "react";
import Button from "@/src/components/Button";
import { buildEndpointUrl } from "@/src/lib/api/client";
import { shareFile } from "@/src/lib/device/share";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type CsvEndpoint = Endpoint & { responseType: "text/csv" };

type Props<E extends CsvEndpoint> = {
  endpoint: E;
  input: EndpointInput<E>;
  /** "members" gives "members-2027-01-09.csv". */
  fileName: string;
  label?: string;
};

/** Downloads a CSV export in the browser and shares it on a phone. */
export default function ExportButton<E extends CsvEndpoint>({
  endpoint,
  input,
  fileName,
  label = "Export",
}: Props<E>): ReactElement {
  const today = getToday(useVenueTime());
  return (
    <Button
      label={label}
      icon="download"
      variant="secondary"
      onPress={() =>
        shareFile({
          url: buildEndpointUrl(endpoint, input),
          fileName: `${fileName}-${today}.csv`,
          mimeType: endpoint.responseType,
        })
      }
    />
  );
}

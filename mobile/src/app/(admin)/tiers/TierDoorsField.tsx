import { adminDoorEndpoints } from "@hotcue/core/api/doors";
import { MAX_PAGE_SIZE } from "@hotcue/core/api/paging";
import type { TierInput } from "@hotcue/core/api/tiers";
import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import Checkbox from "@/src/components/Checkbox";
import FieldFrame from "@/src/components/FieldFrame";
import Notice from "@/src/components/Notice";
import QueryState from "@/src/components/QueryState";
import Row from "@/src/components/Row";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";
import { useField } from "@/src/lib/forms/useField";

type Props = { control: Control<TierInput, unknown> };

function toggleId(ids: string[], id: string, isIncluded: boolean): string[] {
  return isIncluded ? [...ids, id] : ids.filter((otherId) => otherId !== id);
}

export default function TierDoorsField({ control }: Props): ReactElement {
  const doorsQuery = useEndpointQuery(adminDoorEndpoints.list, {
    query: { limit: MAX_PAGE_SIZE },
  });
  const {
    value: doorIds = [],
    setValue: setDoorIds,
    frame,
  } = useField<string[], TierInput, TierInput>({
    control,
    name: "doorIds",
    label: "Doors",
  });
  const {
    value: bookingDoorIds = [],
    setValue: setBookingDoorIds,
    frame: bookingFrame,
  } = useField<string[], TierInput, TierInput>({
    control,
    name: "requiresBookingForDoorIds",
    label: "Needs a booking",
  });

  function toggleDoor(doorId: string, isIncluded: boolean): void {
    setDoorIds(toggleId(doorIds, doorId, isIncluded));
    setBookingDoorIds(toggleId(bookingDoorIds, doorId, false));
  }

  return (
    <FieldFrame
      label={frame.label}
      errorMessage={frame.errorMessage ?? bookingFrame.errorMessage}
    >
      <QueryState query={doorsQuery} isInline>
        {({ items: doors }) =>
          doors.length === 0 ? (
            <Notice
              tone="info"
              message="There are no doors yet. You can save the tier now and add its doors later."
            />
          ) : (
            doors.map(({ id, name }) => (
              <Row key={id}>
                <View style={styles.door}>
                  <Checkbox
                    label={name}
                    value={doorIds.includes(id)}
                    onChange={(isIncluded) => toggleDoor(id, isIncluded)}
                  />
                </View>
                {doorIds.includes(id) && (
                  <Checkbox
                    label={bookingFrame.label}
                    accessibilityLabel={`${name} needs a booking`}
                    value={bookingDoorIds.includes(id)}
                    onChange={(isIncluded) =>
                      setBookingDoorIds(
                        toggleId(bookingDoorIds, id, isIncluded),
                      )
                    }
                  />
                )}
              </Row>
            ))
          )
        }
      </QueryState>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ door: { flex: 1, minWidth: 100 } });

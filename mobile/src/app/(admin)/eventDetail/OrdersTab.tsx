import { adminOrderEndpoints, type OrderFilter } from "@hotcue/core/api/orders";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import ChipGroup from "@/src/components/ChipGroup";
import EmptyState from "@/src/components/EmptyState";
import ExportButton from "@/src/components/ExportButton";
import OrdersTable from "@/src/components/OrdersTable";
import Row from "@/src/components/Row";
import SearchBar from "@/src/components/SearchBar";
import type { Option } from "@/src/lib/ui/options";

const FILTER_OPTIONS: Option<OrderFilter["filter"]>[] = [
  { value: undefined, label: "All" },
  { value: "paid", label: "Paid" },
  { value: "refunded", label: "Refunded" },
  { value: "refund_failed", label: "Failed refunds" },
];

type Props = { eventId: string };

export default function OrdersTab({ eventId }: Props): ReactElement {
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState<OrderFilter["filter"]>();
  const orderFilter = { eventId, filter, search: search || undefined };
  return (
    <>
      <Row>
        <View style={styles.search}>
          <SearchBar placeholder="Search buyers" onSearch={setSearch} />
        </View>
        <ExportButton
          endpoint={adminOrderEndpoints.export}
          input={{ query: orderFilter }}
          fileName="orders"
        />
      </Row>
      <ChipGroup
        label="Order status"
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
      <OrdersTable
        label="Orders"
        filter={orderFilter}
        empty={
          search || filter ? (
            <EmptyState
              icon="search"
              title="No orders match"
              message="Try another name, e-mail address or filter."
            />
          ) : (
            <EmptyState
              icon="shopping-bag"
              title="No orders yet"
              message="Orders appear here as people buy tickets."
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { flex: 1 } });

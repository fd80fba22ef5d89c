import type { AdminResourceEndpoints } from "@hotcue/core/api/adminResource";
import { useState, type ReactElement, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import ResourceFormModal, {
  type ResourceFormProps,
} from "@/src/components/AdminResourcePage/ResourceFormModal";
import ResourceRemovalDialog from "@/src/components/AdminResourcePage/ResourceRemovalDialog";
import Button from "@/src/components/Button";
import DataTable from "@/src/components/DataTable";
import type { Column, TableSource } from "@/src/components/DataTable/types";
import IconButton from "@/src/components/IconButton";
import Screen from "@/src/components/Screen";
import { usePagedQuery } from "@/src/lib/api/paging";

type Props<Item, Values extends FieldValues, Output> = ResourceFormProps<
  Item,
  Values,
  Output
> & {
  title: string;
  columns: readonly Column<NoInfer<Item>>[];
  getItemName: (item: NoInfer<Item>) => string;
  /** Says what removing an item does. */
  removalMessage: string;
  empty: ReactElement;
  /** Extra query parameters of the list request. */
  filters?: Record<string, string | undefined>;
  secondaryActions?: ReactNode;
  /** Extra buttons before a row's edit and remove buttons. */
  renderActions?: (item: NoInfer<Item>) => ReactNode;
  /** Shown above the table. */
  children?: ReactNode;
};

/** A whole admin screen: a paged table with add, edit and remove. */
export default function AdminResourcePage<
  Item extends { id: string },
  Values extends FieldValues,
  Output extends FieldValues,
>({
  title,
  columns,
  getItemName,
  removalMessage,
  empty,
  filters = {},
  secondaryActions,
  renderActions,
  children,
  ...formProps
}: Props<Item, Values, Output>): ReactElement {
  const { endpoints, noun } = formProps;
  const source = usePagedQuery<AdminResourceEndpoints["list"]>(endpoints.list, {
    query: filters,
  });
  const [editor, setEditor] = useState<{ item: Item | null }>();
  const [itemToRemove, setItemToRemove] = useState<Item>();

  function renderRowActions(item: Item): ReactElement {
    return (
      <>
        {renderActions?.(item)}
        <IconButton
          icon="edit"
          label={`Edit ${getItemName(item)}`}
          onPress={() => setEditor({ item })}
        />
        <IconButton
          icon="trash-2"
          label={`Remove ${getItemName(item)}`}
          color="danger"
          onPress={() => setItemToRemove(item)}
        />
      </>
    );
  }

  return (
    <Screen
      title={title}
      width="wide"
      secondaryActions={secondaryActions}
      action={
        <Button
          label={`Add ${noun}`}
          icon="plus"
          onPress={() => setEditor({ item: null })}
        />
      }
    >
      {children}

      <DataTable
        label={title}
        source={source as TableSource<Item>}
        columns={columns}
        renderActions={renderRowActions}

        empty={empty}
      />
      {editor && (
        <ResourceFormModal
          {...formProps}
          item={editor.item}
          onClose={() => setEditor(undefined)}
        />
      )}
      {itemToRemove && (
        <ResourceRemovalDialog
          endpoint={endpoints.remove}
          noun={noun}
          id={itemToRemove.id}
          name={getItemName(itemToRemove)}
          message={removalMessage}
          onClose={() => setItemToRemove(undefined)}
        />
      )}
    </Screen>
  );
}

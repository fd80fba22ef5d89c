import type { Page } from "@hotcue/core/api/paging";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import type { Pager } from "@/src/lib/api/paging";

export type Column<Item> = {
  title: string;
  /** Text and numbers get the table's text style; null and empty text show a dash. */
  renderCell: (item: Item) => ReactNode;
  /** The relative width. The default is 1. */
  flex?: number;
};

export type TableSource<Item> = {
  query: UseQueryResult<Page<Item>>;
  pager: Pager;
};

export type TableProps<Item> = {
  /** Names the table for screen readers. */
  label: string;
  items: readonly Item[];
  /** The first column is the title of a stacked card. */
  columns: readonly Column<Item>[];
  /** Buttons at the end of a row. */
  renderActions?: (item: Item) => ReactNode;
};

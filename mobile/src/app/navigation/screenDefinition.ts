import type { UserRole } from "@hotcue/core/model";
import type { ComponentType } from "react";
import type { IconName } from "@/src/components/Icon";
import type { ScreenPlacement } from "@/src/lib/ui/navigation";

export type ScreenDefinition = {
  /** The link path. Each `:name` segment is a required parameter. */
  path: string;
  /** The names of optional parameters, which links carry in the query string. */
  queryParams?: readonly string[];
  /** The menu label and document title. */
  title: string;
  icon: IconName;
  /** The least role for which the screen exists. */
  role: UserRole;
  placement: ScreenPlacement;
  component: ComponentType;
};

type PathParamName<Path> = Path extends `${infer Head}/${infer Tail}`
  ? PathParamName<Head> | PathParamName<Tail>
  : Path extends `:${infer Name}`
    ? Name
    : never;

export type ParamsOf<Definition extends ScreenDefinition> = Record<
  PathParamName<Definition["path"]>,
  string
> &
  (Definition extends { queryParams: readonly (infer Name extends string)[] }
    ? Partial<Record<Name, string>>
    : unknown);

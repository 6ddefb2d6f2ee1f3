import type { UseFormReturn } from "react-hook-form";

import type { BagFormOutput, BagFormValues } from "@/app/core/bags/bagForm";

export type BagFormApi = UseFormReturn<BagFormValues, unknown, BagFormOutput>;

export type BagFieldProps = Pick<BagFormApi, "control">;

import type { ImportFormat } from "@/app/core/transfer/import.model";

export const FORMAT_NAMES: Record<ImportFormat, string> = {
	beanconqueror: "Beanconqueror",
	visualizer: "Visualizer or Decent",
	spreadsheet: "Spreadsheet",
	backup: "Pucknote backup",
};

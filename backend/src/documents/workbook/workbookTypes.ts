import type { DataTable } from '../dataTable';

export interface Worksheet extends DataTable {
  /** Any text. It is made legal and unique when the workbook is rendered. */
  name: string;
  /** Lines above the header. The first is the title. */
  titleRows?: string[];
}

export interface Workbook {
  sheets: Worksheet[];
}

import type { Language } from '@finish-tally/core/formatting';

export interface Letterhead {
  name: string;
  /** PNG bytes. Without a logo, a tile shows the initials of `name`. */
  logo: Uint8Array | null;
  address: string | null;
  phone: string | null;
  licenseNumber: string | null;
}

export interface LabeledValue {
  label: string;
  value: string;
}

export interface Figure extends LabeledValue {
  isEmphasized?: boolean;
}

interface HeadedBlock {
  /** Printed above the block. A table repeats it on each page. */
  heading?: string;
}

/** One label and value on each line. */
export interface DetailsBlock extends HeadedBlock {
  type: 'details';
  items: LabeledValue[];
}

/** Side by side, such as "Bill to" and "Project". Null and empty lines are omitted. */
export interface PartiesBlock extends HeadedBlock {
  type: 'parties';
  items: { label: string; name: string; lines?: (string | null)[] }[];
}

/** Large summary figures, side by side. */
export interface FiguresBlock extends HeadedBlock {
  type: 'figures';
  items: Figure[];
}

/** Keeps line breaks. When `text` is null or blank, the block is omitted with its heading. */
export interface ParagraphBlock extends HeadedBlock {
  type: 'paragraph';
  text: string | null;
  isFinePrint?: boolean;
}

export interface TableColumn {
  header: string;
  /** Aligned right and never wrapped. */
  isNumeric?: boolean;
}

/** Column widths and font size follow from the content. */
export interface TableBlock extends HeadedBlock {
  type: 'table';
  columns: TableColumn[];
  rows: string[][];
  totals?: string[];
}

/** Amounts at the right edge, such as subtotal, retainage and total. With a heading, it fills the width. */
export interface TotalsBlock extends HeadedBlock {
  type: 'totals';
  items: Figure[];
}

export interface SignatureLine {
  label: string;
  /** Printed on the line, such as a typed signature or its date. Without it, the line is left blank. */
  value?: string | null;
}

/** Rows of lines for a signer or a notary, on the same page as the statement that they sign. */
export interface SignatureBlock extends HeadedBlock {
  type: 'signature';
  statement?: string;
  rows: SignatureLine[][];
}

/** Columns of equal width, each a list of blocks. */
interface ColumnsBlock extends HeadedBlock {
  type: 'columns';
  columns: ContentBlock[][];
}

export type ContentBlock =
  | DetailsBlock
  | PartiesBlock
  | FiguresBlock
  | ParagraphBlock
  | TableBlock
  | TotalsBlock
  | SignatureBlock
  | ColumnsBlock;

export type PdfBlock = ContentBlock | { type: 'pageBreak' };

/** A US Letter document. It is plain data, because it is sent to a child process. */
export interface PdfDocument {
  language: Language;
  /** Defaults to portrait. */
  orientation?: 'portrait' | 'landscape';
  letterhead: Letterhead;
  /** Printed opposite the letterhead and in each page's footer, such as `Invoice #1042`. */
  title: string;
  /** Printed under the title, such as the issue and due dates. */
  details?: LabeledValue[];
  /** Printed across each page, such as `DRAFT` or `VOID`. */
  watermark?: string;
  blocks: PdfBlock[];
}

import type { Content } from 'pdfmake';
import { buildEqualColumns } from './buildEqualColumns';
import { buildTable } from './buildTable';
import { buildFigures, buildTotals } from './figureBlocks';
import { BLOCK_GAP, BODY_FONT_SIZE, HEADING_STYLE } from './pdfTheme';
import type { ContentBlock, PdfBlock, TableBlock } from './pdfTypes';
import { buildDetails, buildParagraph, buildParties, buildSignature } from './textBlocks';
import { isTallText } from './textMetrics';

function hasContent(block: PdfBlock): boolean {
  if (block.type === 'paragraph') return Boolean(block.text?.trim());
  return !('items' in block) || block.items.length > 0;
}

function buildBlockBody(block: Exclude<ContentBlock, TableBlock>, width: number): Content {
  switch (block.type) {
    case 'details':
      return buildDetails(block, width);
    case 'parties':
      return buildParties(block, width);
    case 'figures':
      return buildFigures(block, width);
    case 'paragraph':
      return buildParagraph(block);
    case 'totals':
      return buildTotals(block, width);
    case 'signature':
      return buildSignature(block, width);
    case 'columns':
      return buildEqualColumns(block.columns, width, buildBlocks);
  }
}

function isBreakable(block: ContentBlock, width: number): boolean {
  if (block.type === 'paragraph') return isTallText(block.text ?? '', width / BODY_FONT_SIZE);
  return block.type === 'columns';
}

function buildBlock(block: ContentBlock, width: number): Content {
  if (block.type === 'table') return buildTable(block, width);
  const heading = block.heading ? [{ text: block.heading, marginBottom: 3, ...HEADING_STYLE }] : [];
  // pdfmake still splits an unbreakable block that is taller than a page.
  return { stack: [...heading, buildBlockBody(block, width)], unbreakable: !isBreakable(block, width) };
}

export function buildBlocks(blocks: PdfBlock[], width: number): Content[] {
  const visibleBlocks = blocks.filter(hasContent);
  return visibleBlocks.flatMap((block, index): Content[] => {
    if (block.type === 'pageBreak') return [];
    const stack = [buildBlock(block, width)];
    if (visibleBlocks[index - 1]?.type === 'pageBreak') return [{ stack, pageBreak: 'before' }];
    return [{ stack, marginTop: index === 0 ? 0 : BLOCK_GAP }];
  });
}

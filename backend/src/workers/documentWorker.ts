// The IPC channel is this process's only open handle, so the process exits when its parent does.
export { renderPdf } from '../documents/pdf/renderPdf';
export { renderWorkbook } from '../documents/workbook/renderWorkbook';

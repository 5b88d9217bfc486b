const loadPdfRenderer = async () => (await import('./pdf/renderPdf.js')).renderPdf;

const RENDERER_LOADERS = {
  pdf: loadPdfRenderer,
  print: loadPdfRenderer,
  docx: async () => (await import('./docx/renderDocx.js')).renderDocx,
  pptx: async () => (await import('./pptx/renderPptx.js')).renderPptx,
};

/** Renders a report model to a Buffer. Only the library of the requested `format` is loaded. */
export async function renderReport(model, { format, paperSize }) {
  const renderFile = await RENDERER_LOADERS[format]();
  return renderFile(model, { paperSize, isPrint: format === 'print' });
}

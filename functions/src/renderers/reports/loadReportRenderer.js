const loadPdfRenderer = async () => (await import('./pdf/renderPdf.js')).renderPdf;

const RENDERER_LOADERS = {
  pdf: loadPdfRenderer,
  print: loadPdfRenderer,
  docx: async () => (await import('./docx/renderDocx.js')).renderDocx,
  pptx: async () => (await import('./pptx/renderPptx.js')).renderPptx,
};

/**
 * Loads only the library of `format`.
 *
 * @returns {Promise<(model: object, options: { format, paperSize }) => Promise<Buffer>>}
 */
export function loadReportRenderer(format) {
  return RENDERER_LOADERS[format]();
}

const RENDER_WIDTH = 1000;

async function renderPage(page) {
  const viewport = page.getViewport({ scale: RENDER_WIDTH / page.getViewport({ scale: 1 }).width });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
  });
  // The print intent draws without requestAnimationFrame, which a background tab does not run.
  await page.render({ canvas, viewport, intent: 'print' }).promise;
  const { items } = await page.getTextContent();
  return {
    imageUrl: canvas.toDataURL('image/jpeg', 0.92),
    aspectRatio: viewport.width / viewport.height,
    text: items.map((item) => item.str).join(' '),
  };
}

/** Resolves to `{imageUrl, aspectRatio, text}` for each page of the PDF in `blob`. */
export async function renderPdfPages(blob) {
  // Importing the worker module makes PDF.js parse on the main thread, with no worker URL to serve.
  const [{ getDocument }] = await Promise.all([
    import('pdfjs-dist/build/pdf.min.mjs'),
    import('pdfjs-dist/build/pdf.worker.min.mjs'),
  ]);
  const pdf = await getDocument({ data: await blob.arrayBuffer(), isEvalSupported: false }).promise;
  try {
    const pageNumbers = Array.from({ length: pdf.numPages }, (_, index) => index + 1);
    return await Promise.all(pageNumbers.map((pageNumber) => pdf.getPage(pageNumber).then(renderPage)));
  } finally {
    await pdf.destroy();
  }
}

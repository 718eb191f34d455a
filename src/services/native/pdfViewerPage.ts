/** The message that the page posts once the first page is drawn. Any other one is an error text. */
export const LOADED_MESSAGE = 'loaded';

// Runs in the WebView. Only pages near the viewport hold a bitmap, which bounds memory use.
const viewerScript = `
const CANVAS_WIDTH = 1600;
const postMessage = (message) => window.ReactNativeWebView.postMessage(String(message));

async function drawPage(page, container) {
  const viewport = page.getViewport({ scale: CANVAS_WIDTH / page.getViewport({ scale: 1 }).width });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  container.replaceChildren(canvas);
  await page.render({ canvas, viewport }).promise;
  // Screen readers announce the fallback content of a canvas.
  canvas.textContent = (await page.getTextContent()).items.map((item) => item.str).join(' ');
}

function appendPage(page) {
  const { width, height } = page.getViewport({ scale: 1 });
  const container = document.body.appendChild(document.createElement('section'));
  container.style.aspectRatio = width / height;
  return container;
}

function drawWhileVisible(page, container) {
  const updateContainer = (entries) => {
    if (!entries.at(-1).isIntersecting) {
      container.replaceChildren();
    } else if (!container.firstChild) {
      drawPage(page, container).catch(postMessage);
    }
  };
  new IntersectionObserver(updateContainer, { rootMargin: '100%' }).observe(container);
}

async function openDocument(base64) {
  const pdf = await pdfjsLib.getDocument({ data: atob(base64), isEvalSupported: false }).promise;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const container = appendPage(page);
    if (pageNumber === 1) {
      await drawPage(page, container);
      postMessage('${LOADED_MESSAGE}');
    }
    drawWhileVisible(page, container);
  }
}

window.showPdf = (base64) => void openDocument(base64).catch(postMessage);
`;

/**
 * Builds a self-contained page that defines `window.showPdf(base64)`. `readLibraryFile` returns the
 * text of a file from pdf.js's legacy build.
 */
export async function buildPdfViewerPage(
  readLibraryFile: (fileName: string) => Promise<string>,
): Promise<string> {
  const scripts = [
    await readLibraryFile('pdf.min.mjs'),
    await readLibraryFile('pdf.worker.min.mjs'),
    viewerScript,
  ];
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5">
<style>
  body { margin: 8px; }
  section { margin-bottom: 8px; background: white; box-shadow: 0 1px 3px #0004; }
  canvas { display: block; width: 100%; }
</style>
${scripts.map((script) => `<script type="module">${script}</script>`).join('\n')}`;
}

import {
  getDocument,
  GlobalWorkerOptions,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import dingbatsUrl from 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb?url';
import symbolUrl from 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb?url';
import jbig2Url from 'pdfjs-dist/wasm/jbig2.wasm?url';
import openJpegUrl from 'pdfjs-dist/wasm/openjpeg.wasm?url';

GlobalWorkerOptions.workerSrc = workerUrl;

// The decoders that scans need, and the two standard fonts no system supplies.
const assetUrls = {
  'jbig2.wasm': jbig2Url,
  'openjpeg.wasm': openJpegUrl,
  'FoxitDingbats.pfb': dingbatsUrl,
  'FoxitSymbol.pfb': symbolUrl,
};

/** Gives pdf.js its assets, whose URLs in the build carry a content hash. */
class AssetFactory {
  async fetch({ filename }) {
    const response = await fetch(assetUrls[filename]);
    return new Uint8Array(await response.arrayBuffer());
  }
}

/** Returns a pdf.js loading task. `bytes` is copied, since pdf.js detaches it. */
export const loadPdf = bytes =>
  getDocument({
    data: new Uint8Array(bytes).slice(),
    WasmFactory: AssetFactory,
    StandardFontDataFactory: AssetFactory,
    isEvalSupported: false,
  });

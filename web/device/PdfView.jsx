// The viewer module reads a global that the library sets, so the order matters.
import { AnnotationMode } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import 'pdfjs-dist/legacy/web/pdf_viewer.css';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import LoadingState from '../../src/components/common/LoadingState';
import { palette } from '../../src/styles/theme';
import { loadPdf } from './loadPdf';

// `PDFViewer` renders the pages in view, and releases those far from it.
const PdfView = ({ bytes, page = 1, onPageChange, onError }) => {
  const containerRef = useRef(null);
  const [loadedViewer, setLoadedViewer] = useState(null);
  const [hasRenderedPage, setHasRenderedPage] = useState(false);
  const reportError = useEffectEvent(error => onError(error));
  const reportPage = useEffectEvent(viewer =>
    onPageChange?.(viewer.currentPageNumber, viewer.pagesCount),
  );

  useEffect(() => {
    const container = containerRef.current;
    const controller = new AbortController();
    const eventBus = new EventBus();
    const viewer = new PDFViewer({
      container,
      eventBus,
      abortSignal: controller.signal,
      annotationMode: AnnotationMode.ENABLE,
      removePageBorders: true,
    });
    const resizeObserver = new ResizeObserver(() => {
      // Under another screen `container` has no layout, so it can't scale or scroll.
      if (container.offsetParent) {
        viewer.currentScaleValue = 'auto';
        setLoadedViewer(viewer);
      }
    });
    eventBus.on('pagesinit', () => resizeObserver.observe(container));
    eventBus.on('pagerendered', () => setHasRenderedPage(true));
    eventBus.on('pagechanging', () => reportPage(viewer));

    const loadingTask = loadPdf(bytes);
    loadingTask.promise
      .then(async pdf => {
        // If the view closes while `PDFViewer` awaits page 1, it leaves a rejection
        // unhandled. Loaded here, that page is cached before the viewer asks.
        await pdf.getPage(1);
        controller.signal.throwIfAborted();
        viewer.setDocument(pdf);
      })
      .catch(error => !controller.signal.aborted && reportError(error));
    return () => {
      controller.abort();
      resizeObserver.disconnect();
      viewer.setDocument(null);
      loadingTask.destroy();
    };
  }, [bytes]);

  useEffect(() => {
    if (!loadedViewer) {
      return;
    }
    if (loadedViewer.currentPageNumber !== page) {
      loadedViewer.scrollPageIntoView({ pageNumber: page });
    }
    reportPage(loadedViewer);
  }, [loadedViewer, page]);

  return (
    <div style={frameStyle}>
      <div ref={containerRef} tabIndex={0} style={containerStyle}>
        <div className="pdfViewer" />
      </div>
      {!hasRenderedPage && <LoadingState />}
    </div>
  );
};

const frameStyle = { position: 'relative', flex: 1, background: palette.line };
const containerStyle = { position: 'absolute', inset: 0, overflowY: 'scroll' };

export default PdfView;

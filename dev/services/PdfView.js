import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { readFile } from './fileStore';
import { renderPdfPages } from './renderPdfPages';

const PAGE_GAP = 10;

// The scroll range is divided evenly among the pages, so that the first and the last are both reachable.
function findVisiblePage(scroller) {
  const scrollRange = scroller.scrollHeight - scroller.clientHeight;
  const fraction = scrollRange > 0 ? scroller.scrollTop / scrollRange : 0;
  return 1 + Math.round(fraction * (scroller.children.length - 1));
}

function scrollToPage(scroller, page) {
  const scrollRange = scroller.scrollHeight - scroller.clientHeight;
  scroller.scrollTop = (scrollRange * (page - 1)) / Math.max(1, scroller.children.length - 1);
}

/** Draws the pages with PDF.js. The props are those of the phone's PdfView. */
export function PdfView({ ref, uri, initialPage, onPageChange, onError, style }) {
  const scrollerRef = useRef(null);
  const [pages, setPages] = useState(null);
  const reportError = useEffectEvent(onError);
  const reportPage = (page) => onPageChange({ page, pageCount: pages.length });
  const showInitialPage = useEffectEvent(() => {
    scrollToPage(scrollerRef.current, initialPage);
    reportPage(initialPage);
  });

  useImperativeHandle(ref, () => ({ setPage: (page) => scrollToPage(scrollerRef.current, page) }));

  useEffect(() => {
    readFile(uri)
      .then(renderPdfPages)
      .then(setPages, (error) => reportError(error));
  }, [uri]);

  useEffect(() => {
    if (pages) {
      showInitialPage();
    }
  }, [pages]);

  if (!pages) {
    return <ActivityIndicator aria-hidden color="gray" style={style} />;
  }
  return (
    <View style={style}>
      <div
        ref={scrollerRef}
        tabIndex={0}
        onScroll={(event) => reportPage(findVisiblePage(event.currentTarget))}
        style={{ position: 'absolute', inset: 0, overflowY: 'auto', display: 'grid', gap: PAGE_GAP }}
      >
        {pages.map(({ imageUrl, aspectRatio, text }, index) => (
          <img key={index} src={imageUrl} alt={text} style={{ width: '100%', aspectRatio }} />
        ))}
      </div>
    </View>
  );
}

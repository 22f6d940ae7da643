import { ActivityIndicator } from 'react-native';
import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;
const MAX_ZOOM = 5;

/**
 * Shows the local file at `uri`, from `initialPage`. `ref.current.setPage(page)` scrolls to a page.
 * `onPageChange({page, pageCount})` is called once the file is loaded and after each page turn.
 */
export function PdfView({ ref, uri, initialPage, onPageChange, onError, style }) {
  return (
    <Pdf
      ref={ref}
      source={{ uri }}
      page={initialPage}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_ZOOM}
      renderActivityIndicator={() => <ActivityIndicator />}
      onLoadComplete={(pageCount) => onPageChange({ page: initialPage, pageCount })}
      onPageChanged={(page, pageCount) => onPageChange({ page, pageCount })}
      onError={onError}
      style={style}
    />
  );
}

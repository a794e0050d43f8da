import { useState } from 'react';

import { PhotoGrid } from './PhotoGrid';
import { PhotoViewer } from './PhotoViewer';

type Props = { uris: (string | undefined)[]; thumbnailUris?: string[]; expiredCount?: number };

/** Thumbnails that open the full-screen viewer. */
export function PhotoGallery({ uris, thumbnailUris, expiredCount }: Props) {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <>
      <PhotoGrid
        uris={thumbnailUris ?? uris}
        expiredCount={expiredCount}
        onPhotoPress={setOpenIndex}
      />
      {openIndex !== null && openIndex < uris.length && (
        <PhotoViewer uris={uris} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </>
  );
}

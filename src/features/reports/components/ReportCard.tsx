import type { ReactNode } from 'react';

import type { Report } from '@/core/api/types';
import { resolveApiUrl } from '@/core/config/apiUrl';
import { useNow } from '@/core/time/useNow';
import { PhotoGallery } from '@/features/photos/components/PhotoGallery';
import { Card } from '@/shared/components/Card';

import { ReportHeader } from './ReportHeader';
import { ReportNote } from './ReportNote';
import { ReportTags } from './ReportTags';

type Props = {
  report: Report;
  /** An icon button at the end of the header. */
  headerAction?: ReactNode;
  /** Shown below the report, such as the curator's buttons. */
  children?: ReactNode;
};

export function ReportCard({ report, headerAction, children }: Props) {
  const now = useNow();
  const photos = report.photos.filter((photo) => now < Date.parse(photo.expiresAt));
  return (
    <Card role="article">
      <ReportHeader state={report.state} observedAt={Date.parse(report.observedAt)}>
        {headerAction}
      </ReportHeader>
      <ReportNote report={report} />
      <ReportTags tags={report.tags} />
      <PhotoGallery
        uris={photos.map((photo) => resolveApiUrl(photo.url))}
        thumbnailUris={photos.map((photo) => resolveApiUrl(photo.thumbnailUrl))}
        expiredCount={report.photos.length - photos.length}
      />
      {children}
    </Card>
  );
}

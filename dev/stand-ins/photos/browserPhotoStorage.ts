import type { PhotoStorage } from '@/core/adapters/photoStorage/PhotoStorage';

function openCache(): Promise<Cache> {
  return caches.open('report-photos');
}

async function readPhoto(path: string): Promise<File | null> {
  const response = await (await openCache()).match(`/${path}`);
  return response ? new File([await response.arrayBuffer()], path, { type: 'image/jpeg' }) : null;
}

/** Keeps photos in the browser's Cache Storage, so that they survive a reload. */
export const browserPhotoStorage: PhotoStorage = {
  writePhoto: async (path, jpeg) => (await openCache()).put(`/${path}`, new Response(jpeg)),
  readPhoto,
  getPhotoUri: async (path) => URL.createObjectURL((await readPhoto(path)) ?? new Blob()),
  listPhotoPaths: async () => {
    const requests = await (await openCache()).keys();
    return requests.map((request) => new URL(request.url).pathname.slice(1));
  },
  deletePhoto: async (path) => {
    await (await openCache()).delete(`/${path}`);
  },
  // In a browser, the image picker and the image manipulator write no files.
  deleteTemporaryFiles: async () => {},
};

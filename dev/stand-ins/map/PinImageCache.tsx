import { Image } from 'react-native';

import { pinImages } from '@/features/map/pinImages';

const sources = Object.values(pinImages)
  .flatMap((imagesBySize) => Object.values(imagesBySize))
  .flatMap(({ plain, ring }) => [plain, ring]);

/** Keeps every pin image loaded. A phone has them in its binary, so its pins also change offline. */
export function PinImageCache() {
  return (
    <div hidden>
      {sources.map((source, index) => (
        <Image key={index} source={source} />
      ))}
    </div>
  );
}

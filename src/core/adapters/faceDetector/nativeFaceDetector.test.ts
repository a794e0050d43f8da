import { nativeFaceDetector } from './nativeFaceDetector';

const mockDetectFaces = jest.fn();

jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => ({
      createImageFaceDetector: (options) => ({
        detectFaces: (uri) => mockDetectFaces(uri, options),
      }),
    }),
  },
}));

test('returns the bounds of each face', async () => {
  mockDetectFaces.mockReturnValue([{ bounds: { x: 1, y: 2, width: 30, height: 40 }, yawAngle: 5 }]);

  const faces = await nativeFaceDetector.detectFaces('file:///upright.jpg');

  expect(faces).toEqual([{ x: 1, y: 2, width: 30, height: 40 }]);
});

test('searches for faces down to 2% of the image width', async () => {
  mockDetectFaces.mockReturnValue([]);

  await nativeFaceDetector.detectFaces('file:///upright.jpg');

  expect(mockDetectFaces).toHaveBeenCalledWith('file:///upright.jpg', { minFaceSize: 0.02 });
});

test('rejects when the native detector throws', async () => {
  mockDetectFaces.mockImplementation(() => {
    throw new Error('Failed to load image from file');
  });

  await expect(nativeFaceDetector.detectFaces('file:///missing.jpg')).rejects.toThrow(
    'Failed to load image',
  );
});

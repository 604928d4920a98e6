import { Image } from 'react-native-compressor';
import '../../test/nativeModules';
import { createPhotos } from './photos';

jest.mock('react-native-compressor', () => ({
  Image: { compress: jest.fn() },
}));

test.each(['file:/cache/photo.jpg', 'file:///cache/photo.jpg'])(
  'the compressed URI %s has three slashes',
  async uri => {
    Image.compress.mockResolvedValue(uri);

    expect(await createPhotos().compressPhoto('file:///original.jpg')).toBe(
      'file:///cache/photo.jpg',
    );
  },
);

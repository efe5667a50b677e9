import { Buffer } from 'node:buffer';
import sharp from 'sharp';
import { nativeCall, phone } from '../phone';
import { File, writeWorkFile } from './fileSystem';

export const SaveFormat = { JPEG: 'jpeg' };

/** Pixels alone, as in a Bitmap or a UIImage. It cannot be used after its release. */
class ImageRef {
  constructor({ data, info: { width, height, channels } }) {
    Object.assign(this, { data, width, height, channels });
    phone.imagesInMemory += 1;
  }

  pixels() {
    if (!this.data) throw new Error('Cannot use a shared object that was already released');
    return sharp(this.data, { raw: { width: this.width, height: this.height, channels: this.channels } });
  }

  saveAsync = nativeCall(async ({ format, compress = 1 }) => {
    const contents = await this.pixels()
      .toFormat(format, { quality: Math.round(compress * 100) })
      .toBuffer();
    return { uri: writeWorkFile('ImageManipulator', contents) };
  });

  release() {
    if (this.data) phone.imagesInMemory -= 1;
    this.data = undefined;
  }
}

const upright = (uri) => sharp(Buffer.from(new File(uri).bytesSync())).rotate();

export const ImageManipulator = {
  manipulate(source) {
    let size;
    return {
      // The real one enlarges, and stretches when given both sides.
      resize(wanted) {
        size = { ...wanted, fit: 'fill' };
        return this;
      },
      renderAsync: nativeCall(async () => {
        const image = typeof source === 'string' ? upright(source) : source.pixels();
        if (size) image.resize(size.width && size.height ? size : { ...size, fit: 'inside' });
        return new ImageRef(await image.raw().toBuffer({ resolveWithObject: true }));
      }),
      release() {},
    };
  },
};

import { Buffer } from 'node:buffer';
import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { encodePhoto } from '@/services/device/photoEncoder';
import {
  deletePhoto,
  discardWorkFile,
  erasePhotos,
  keepPhoto,
  listPhotos,
  photoUri,
  hasPhoto,
} from '@/services/device/photoFiles';
import { emptyCache, File, filesIn, writeWorkFile } from '../../testing/phone/fakes/fileSystem';
import { phone, resetPhone } from '../../testing/phone/phone';
import { clearPicture, darkestIn, drawnPhoto } from '../../testing/photos';

const picked = (contents) => writeWorkFile('ImagePicker', contents);
const keep = (name, size = 'full', contents = Buffer.from(name)) => keepPhoto(picked(contents), name, size);
const factsOf = (uri) => sharp(Buffer.from(new File(uri).bytesSync())).metadata();

beforeEach(resetPhone);

describe('the photo store', () => {
  test('a kept photo has left the cache by the time that it is called kept', async () => {
    await keep('a.jpg');
    await keep('b.jpg');
    expect(filesIn('cache')).toEqual([]);
    expect(await listPhotos('full')).toEqual(['a.jpg', 'b.jpg']);
  });

  test('an emptied cache costs only the small copy, and a moved folder nothing', async () => {
    await keep('a.jpg');
    await keep('a.jpg', 'small');
    emptyCache();
    phone.container = 'after-update';
    expect(Buffer.from(new File(await photoUri('a.jpg', 'full')).bytesSync()).toString()).toBe('a.jpg');
    expect(await photoUri('a.jpg', 'small')).toBeUndefined();
    expect(await listPhotos('small')).toEqual([]);

    await keep('b.jpg', 'small');
    expect(await photoUri('b.jpg', 'small')).toMatch(/after-update/);
  });

  test('a photo that is gone reads as missing, and can be deleted again', async () => {
    await keep('a.jpg');
    await deletePhoto('a.jpg', 'full');
    await deletePhoto('a.jpg', 'full');
    expect(await hasPhoto('a.jpg')).toBe(false);
  });

  test('a full disk is a refusal', async () => {
    phone.isDiskFull = true;
    await expect(keep('a.jpg')).rejects.toThrow();
    expect(await listPhotos('full')).toEqual([]);
  });

  test('discarding a work file never touches a kept photo', async () => {
    await keep('a.jpg');
    await discardWorkFile(await photoUri('a.jpg', 'full'));
    await discardWorkFile(writeWorkFile('Camera', Buffer.from('shot')));
    expect([filesIn('documents').length, filesIn('cache').length]).toEqual([1, 0]);
  });

  test("discarding never touches the user's own picture in a folder named Camera", async () => {
    phone.files.set('DCIM/Camera/own.jpg', Buffer.from('own'));
    await discardWorkFile(`file:///${phone.container}/DCIM/Camera/own.jpg`);
    expect(filesIn('DCIM')).toEqual(['DCIM/Camera/own.jpg']);
  });

  test('erasing takes every copy, and works on an empty phone', async () => {
    await erasePhotos();
    await keep('a.jpg');
    await keep('a.jpg', 'small');
    ['ImagePicker', 'Camera', 'ImageManipulator'].forEach((folder) =>
      writeWorkFile(folder, Buffer.from('x')),
    );
    await erasePhotos();
    expect([...filesIn('documents'), ...filesIn('cache')]).toEqual([]);
  });
});

describe('the encoder', () => {
  afterEach(() => expect(phone.imagesInMemory).toBe(0));

  test.each([
    ['a wide photo', { width: 2000, height: 1500 }, 1, [1600, 1200], [640, 480]],
    ['one stored on its side', { width: 2000, height: 1500 }, 8, [1200, 1600], [480, 640]],
    ['a small one', { width: 640, height: 480 }, 1, [640, 480], [640, 480]],
  ])('%s comes out upright, never enlarged, with no EXIF', async (_name, size, orientation, full, small) => {
    const original = await drawnPhoto(size)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 35/1 0/1' } })
      .withMetadata({ orientation })
      .toBuffer();
    const { fullUri, smallUri } = await encodePhoto(picked(original));
    for (const [uri, [width, height]] of [
      [fullUri, full],
      [smallUri, small],
    ]) {
      const facts = await factsOf(uri);
      expect(facts).toMatchObject({ format: 'jpeg', width, height });
      expect(facts.exif).toBeUndefined();
    }
  });

  test('a photo too large to hold in memory is decoded small, and no copy stays in the image cache', async () => {
    const create = { width: 6000, height: 4500, channels: 3, background: 'grey' };
    const original = picked(await sharp({ create }).jpeg().toBuffer());
    const { fullUri } = await encodePhoto(original);
    expect(await factsOf(fullUri)).toMatchObject({ width: 1600, height: 1200 });
    expect(filesIn('cache/image-cache')).toEqual([]);
  });

  test.each(['png', 'gif'])('a %s with a clear background comes out on white', async (format) => {
    const { fullUri, smallUri } = await encodePhoto(picked(await clearPicture().toFormat(format).toBuffer()));
    for (const uri of [fullUri, smallUri]) {
      expect(await darkestIn(Buffer.from(new File(uri).bytesSync()))).toBeGreaterThan(250);
    }
  });

  test('a photo over 2 MB at 70% is saved at a lower quality, and the first try is deleted', async () => {
    const sizes = jest.spyOn(File.prototype, 'size', 'get').mockReturnValueOnce(2_000_001);
    const noise = sharp(randomBytes(64 * 64 * 3), { raw: { width: 64, height: 64, channels: 3 } });
    const original = await noise.png().toBuffer();
    const lowered = await encodePhoto(picked(original));
    sizes.mockRestore();
    expect(filesIn('cache/ImageManipulator')).toHaveLength(2);
    const usual = await encodePhoto(picked(original));
    expect(new File(lowered.fullUri).size).toBeLessThan(new File(usual.fullUri).size);
  });

  test('a PDF renamed .jpg is refused', async () => {
    await expect(encodePhoto(picked(Buffer.from('%PDF-1.7')))).rejects.toThrow();
  });
});

import sharp from 'sharp';

/** A JPEG drawn here: a road at dusk, with a lorry. `tint` tells one from another. */
export function drawnPhoto({ width = 1200, height = 900, tint = '#D33F3A' } = {}) {
  const scene = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 120 90" preserveAspectRatio="none">
    <rect width="120" height="90" fill="#2B3A67"/><rect y="42" width="120" height="48" fill="#35503F"/>
    <path d="M54 42h12l54 48H0z" fill="#3A3F4B"/><path d="M60 46v6m0 6v9m0 7v14" stroke="#F5F7FB" stroke-width="1.2"/>
    <rect x="20" y="40" width="28" height="27" rx="1.5" fill="${tint}"/><path d="M22 67h7v6h-7zm17 0h7v6h-7z" fill="#111"/>
    <path d="M22 61h4v3h-4zm20 0h4v3h-4z" fill="#F2B866"/></svg>`;
  return sharp(Buffer.from(scene)).jpeg();
}

/** As a browser's file chooser takes it. */
export async function photoFile(name: string, options?: Parameters<typeof drawnPhoto>[0]) {
  return { name, mimeType: 'image/jpeg', buffer: await drawnPhoto(options).toBuffer() };
}

/** Grain that compresses about as a photo does. */
export function grainyPhoto() {
  const noise = { type: 'gaussian', mean: 128, sigma: 14 } as const;
  return sharp({ create: { width: 1600, height: 1200, channels: 3, background: 'grey', noise } })
    .jpeg({ quality: 70 })
    .toBuffer();
}

export const clearPicture = () =>
  sharp({ create: { width: 800, height: 600, channels: 4, background: 'transparent' } });

/** The lowest value of any colour in any pixel, from 0 to 255. */
export const darkestIn = async (file) =>
  Math.min(...(await sharp(file).stats()).channels.map(({ min }) => min));

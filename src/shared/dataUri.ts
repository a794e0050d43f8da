export type ImageDataUri = `data:image${string}`;

export function encodeImageDataUri(image: ArrayBuffer, format: 'jpeg' | 'png'): ImageDataUri {
  const characters = Array.from(new Uint8Array(image), (byte) => String.fromCharCode(byte));
  return `data:image/${format};base64,${btoa(characters.join(''))}`;
}

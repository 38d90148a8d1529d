/** React Native's FormData takes this in place of a Blob, and streams the file from disk. */
export const toFormPart = async (uri: string): Promise<Blob> =>
  ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob

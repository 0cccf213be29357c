/** A multipart body whose `photo` is the JPEG at a local address. */
export async function photoForm(uri: string): Promise<FormData> {
  const form = new FormData();
  // React Native streams a file from such a descriptor, which the DOM's types do not know.
  const file = { uri, name: 'photo.jpg', type: 'image/jpeg' };
  form.append('photo', file as unknown as Blob);
  return form;
}

import { Directory, File, Paths } from 'expo-file-system';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { clearScratchPhotos, phonePhotos } from '@pleat/app/src/services/device/phoneFiles.ts';
import { phoneImages } from '@pleat/app/src/services/device/phoneImages.ts';

const keepPicked = async () => {
  const picked = new File(Paths.cache, 'picked.jpg');
  picked.write('pixels');
  const address = await phonePhotos.keep(picked.uri);
  picked.delete();
  return address;
};

test('a kept photo outlives the temporary file, under an address that holds no path', async () => {
  const address = await keepPicked();
  expect(address).toMatch(/^local:[\w-]+\.jpg$/);
  expect(await new File(await phonePhotos.read(address)).text()).toBe('pixels');
});

test("React Native's FormData finds the file and its name in a form part", async () => {
  const address = await keepPicked();
  const form = new NativeFormData();
  form.append('file', await phonePhotos.formPart(address));
  expect(form.getParts()).toMatchObject([
    {
      uri: await phonePhotos.read(address),
      headers: { 'content-disposition': expect.stringContaining('filename='), 'content-type': 'image/jpeg' },
    },
  ]);
});

test('a removed photo cannot be uploaded, and can be removed again', async () => {
  const address = await keepPicked();
  await phonePhotos.remove(address);
  await phonePhotos.remove(address);
  await expect(phonePhotos.formPart(address)).rejects.toThrow('no longer on this phone');
});

test('a stored thumbnail is drawn from its file, until its record is gone', async () => {
  const [kept, deleted] = ['1', '2'].map((id) => ({ uri: `https://pleat.test/media/${id}?size=thumb`, headers: {} }));
  await Promise.all([kept, deleted].map(phoneImages.prefetch));
  const [keptFile, deletedFile] = [kept, deleted].map((image) => new File(phoneImages.peek(image).uri));
  expect(deletedFile.exists).toBe(true);

  await phoneImages.keepOnly([kept]);
  expect([keptFile.exists, deletedFile.exists]).toEqual([true, false]);
  expect(phoneImages.peek(deleted)).toBe(deleted);
});

test("signing out removes the picker's copies, and leaves photos that await upload", async () => {
  const copies = new Directory(Paths.cache, 'ImagePicker');
  copies.create();
  const original = new File(copies, 'original.jpg');
  original.write('pixels');
  const kept = new File(await phonePhotos.read(await phonePhotos.keep(original.uri)));
  await phoneImages.clear();
  expect([original.exists, kept.exists]).toEqual([false, true]);
});

test('a launch removes old copies, and spares the photo that the camera has just written', () => {
  const copies = new Directory(Paths.cache, 'ImagePicker');
  copies.create({ idempotent: true });
  const [old, fresh] = ['old.jpg', 'fresh.jpg'].map((name) => new File(copies, name));
  for (const file of [old, fresh]) file.write('pixels');
  clearScratchPhotos(fresh.lastModified);
  expect([old.exists, fresh.exists]).toEqual([false, true]);
});

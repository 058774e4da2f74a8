import { dayOf, today } from '@plumlet/core/calendar/days';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { AppPhone, pick, tap, type } from '../../../e2e/support/AppPhone';
import { inEditor, launchEditor, save } from './test/editor';

const taken = '2026:03:23 18:05:00';

async function withPhotos(...library) {
  const phone = await inEditor();
  phone.library = library;
  await tap('Choose photos');
  await screen.findByRole('button', { name: 'Add photos', disabled: false });
  return phone;
}

it('dates a memory by its photo', async () => {
  const phone = await withPhotos({ taken });

  expect((await save(phone)).occurredAt).toMatch(/^2026-03-23T18:05/);
});

it('asks when a photo with no date was taken', async () => {
  const phone = await withPhotos({});

  await pick('When was this\\?', '2026-04-02');

  expect((await save(phone)).occurredAt).toMatch(/^2026-04-02/);
});

it('doesn’t say today while it asks when', async () => {
  await withPhotos({});

  await screen.findByText('No day chosen yet');
  expect(screen.queryByText(/^Today, /)).toBeNull();
});

it('saves nothing until a photo with no date is given one', async () => {
  const phone = await withPhotos({});

  await tap('Save');

  await screen.findByText(/Choose its day, then save/);
  expect(await phone.all('memory')).toEqual([]);
});

it('takes one tap to say that a photo with no date is from today', async () => {
  const phone = await withPhotos({});

  await tap('It was today');

  expect(dayOf((await save(phone)).occurredAt)).toBe(today());
});

it('offers the chapter of a photo’s date, when it was added from another', async () => {
  const phone = await new AppPhone().startGarden();
  phone.library = [{ taken: '2026:11:20 10:00:00' }];
  await phone.openScreen('MemoryEditor', { chapterId: 'month-1' });
  await tap('Choose photos');

  await tap('Move it to Month 9');

  expect(screen.getByText('Suggested by the date')).toBeOnTheScreen();
});

it('adds the same photo only once', async () => {
  await withPhotos({ taken, fileSize: 7 });

  await tap('Add photos');
  await tap('Choose photos');

  await screen.findByText('We skipped 1 photo already here');
  expect(screen.getByText('1 of 10')).toBeOnTheScreen();
});

it('moves a photo together with its caption', async () => {
  const phone = await withPhotos({ taken, width: 100 }, { width: 200 });
  await tap('Photo 2');
  await type('Caption', 'Outraged');

  await tap('Move left');
  await tap('Done');

  expect((await save(phone)).photos).toMatchObject([
    { width: 200, caption: 'Outraged' },
    { width: 100 },
  ]);
});

it('names a file that it can’t open, and adds the rest', async () => {
  await withPhotos({ fileName: 'scan.raw' }, {});

  expect(screen.getByText(/We couldn’t open scan.raw/)).toBeOnTheScreen();
  expect(screen.getByText('1 of 10')).toBeOnTheScreen();
});

it('waits for a photo on its way before it saves', async () => {
  const phone = await new AppPhone().startGarden();
  const prepared = await phone.preparePhoto();
  let finish;
  phone.hardware.photos.prepare = () => new Promise((resolve) => (finish = resolve));
  phone.library = [{ taken }];
  await launchEditor(phone);
  await tap('Choose photos');

  await tap('Save');
  await act(async () => finish(prepared));

  await screen.findByText(/^Kept in/);
  expect(await phone.all('memory')).toMatchObject([{ photos: [{ width: 120 }] }]);
});

it('adds to the draft a photo that was taken while the app was killed', async () => {
  const phone = await withPhotos({ taken });
  await screen.findByText('Draft kept on this phone');
  phone.pickedWhileKilled = [{}];

  await launchEditor(phone);

  expect((await save(phone)).photos).toHaveLength(2);
});

it('disables only the camera when it is denied', async () => {
  const phone = await inEditor();
  phone.camera = 'denied';

  await tap('Take a photo');

  await screen.findByText(/The camera is switched off/);
  expect(screen.getByLabelText('Take a photo')).toBeDisabled();
  expect(screen.getByLabelText('Choose photos')).toBeEnabled();
});

it('saves a focal point that was moved with a screen reader', async () => {
  const phone = await withPhotos({ taken });
  await tap('Photo 1');

  const field = await screen.findByLabelText('Focal point');
  await act(async () =>
    fireEvent(field, 'accessibilityAction', { nativeEvent: { actionName: 'right' } }),
  );
  await tap('Done');

  expect((await save(phone)).focalPoints).toMatchObject([{ x: 0.6, y: 0.33 }]);
});

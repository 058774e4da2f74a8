import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { AppPhone, tap } from '../../../e2e/support/AppPhone';
import { saveClipMemory } from '../../services/test/clips';
import { inEditor, save } from '../editor/test/editor';

const aClip = { duration: 42_000, takenAt: '2026-03-23T18:05:00+01:00' };

async function inEditorWith(...library) {
  const phone = await inEditor();
  phone.library = library;
  await tap('Choose photos');
  return phone;
}

describe('the editor', () => {
  it('saves a clip under the date that it was filmed', async () => {
    const phone = await inEditorWith(aClip);
    await screen.findByText('0:42');

    expect(await save(phone)).toMatchObject({
      occurredAt: aClip.takenAt,
      photos: [{ clip: { durationMs: 42_000 } }],
    });
  });

  it('names a long clip, and adds the rest', async () => {
    await inEditorWith({ duration: 134_000, fileName: 'IMG_7.MOV' }, {});

    await screen.findByText(/left out IMG_7.MOV \(2:14\)\. To trim one/);
    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  });

  it('hands back a recording that ran too long', async () => {
    const phone = await inEditor();
    phone.camera = [{ duration: 90_000 }];
    await tap('Record a clip');

    await tap('Save it to my phone');

    expect(phone.shared).toMatchObject([{ contentType: 'video/mp4' }]);
  });

  it('offers a recording that a full phone couldn’t add, until it has been added', async () => {
    const phone = await inEditor();
    phone.camera = [aClip];
    jest.spyOn(phone.hardware.photos, 'prepare').mockRejectedValueOnce(new Error('ENOSPC'));
    await tap('Record a clip');

    await tap('Add it here');

    expect((await save(phone)).photos).toHaveLength(1);
    expect(phone.account.shots.waiting.get()).toEqual([]);
  });

  it('makes the still where the slider was left', async () => {
    const phone = await inEditorWith(aClip);
    phone.hardware.photos.stillOf = (_clip, atMs) => phone.preparePhoto(atMs);
    await tap('Clip 1');
    await tap('Choose another still');

    await act(async () =>
      fireEvent(screen.getByLabelText('Place in the clip'), 'valueChange', 300),
    );
    await tap('Use this still');
    await tap('Done');

    expect((await save(phone)).photos).toMatchObject([
      { width: 300, clip: { durationMs: 42_000 } },
    ]);
  });
});

it('catches up with a clip, and names one that is too long', async () => {
  const phone = await new AppPhone().startGarden();
  phone.library = [aClip, { duration: 134_000 }];
  await phone.openScreen('CatchUp');
  await tap('Choose photos');
  await screen.findByText(/we left out/);

  await tap('Add 1 memory');

  await screen.findByText('Your chapters have 1 new clip.');
  expect(await phone.all('memory')).toMatchObject([{ occurredAt: aClip.takenAt }]);
});

describe('the viewer', () => {
  beforeEach(async () => {
    AppState.addEventListener.mockClear();
    const phone = await new AppPhone().startGarden();
    const { id, photo } = await saveClipMemory(phone);
    await phone.openScreen('Photos', { id, photoId: photo.id });
  });

  it('plays only when asked', async () => {
    await screen.findByLabelText('Play the clip');
    expect(screen.queryByTestId('clip')).toBeNull();

    await tap('Play the clip');

    expect(await screen.findByTestId('clip')).toBeOnTheScreen();
  });

  it('has no player once the app is put away', async () => {
    await tap('Play the clip');
    await screen.findByTestId('clip');

    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, hear]) => hear('inactive')),
    );

    expect(screen.queryByTestId('clip', { includeHiddenElements: true })).toBeNull();
  });
});
